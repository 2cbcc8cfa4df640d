import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LicencePlate } from "@/components/licence-plate";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { VEHICLE_CLASS_ICONS } from "@/constants/icons";
import type { Vehicle } from "@/lib/api/generated";
import { describeVehicle, formatVehicleName } from "@/lib/vehicles/format-vehicle";

export function VehicleCard({
  vehicle,
  onPress,
}: {
  vehicle: Vehicle;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      accessibilityLabel={t("vehicles.editLabel", { vehicle: describeVehicle(vehicle) })}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <IconTile icon={VEHICLE_CLASS_ICONS[vehicle.class]} size={48} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="bodyStrong">{formatVehicleName(vehicle)}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {vehicle.year} · {vehicle.colour}
          </Text>
        </View>
        {vehicle.plate ? <LicencePlate plate={vehicle.plate} /> : null}
      </View>
    </Card>
  );
}
