import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LicencePlate } from "@/components/licence-plate";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { VEHICLE_CLASS_ICONS } from "@/constants/icons";
import type { ServiceRequest } from "@/lib/api/generated";
import { describeVehicle } from "@/lib/vehicles/format-vehicle";

/** The vehicle as it was when the request was sent, with the details that the driver gave. */
export function RequestVehicleCard({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { vehicle, rolls, wheelPosition, notes } = request;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={VEHICLE_CLASS_ICONS[vehicle.class]} color="info" />
        <View className="flex-1">
          <Text variant="bodyStrong">{describeVehicle(vehicle)}</Text>
          {rolls !== null && (
            <Text variant="small" color="onSurfaceVariant">
              {t(rolls ? "activity.rolls" : "activity.doesNotRoll")}
            </Text>
          )}
          {wheelPosition && (
            <Text variant="small" color="onSurfaceVariant">
              {t(`vehicles.wheelPositions.${wheelPosition}`)}
            </Text>
          )}
        </View>
        {vehicle.plate ? <LicencePlate plate={vehicle.plate} /> : null}
      </View>
      {notes ? (
        <Text variant="small" color="onSurfaceVariant">
          {notes}
        </Text>
      ) : null}
    </Card>
  );
}
