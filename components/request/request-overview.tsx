import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddressSummary } from "@/components/route-summary";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS } from "@/constants/icons";
import type { RequestLocation, RoadRoute, Service, VehicleSnapshot } from "@/lib/api/generated";
import { formatDistance } from "@/lib/i18n/format";
import { describeVehicle } from "@/lib/vehicles/format-vehicle";

interface RequestOverviewProps {
  service: Service;
  vehicle: VehicleSnapshot;
  pickup: RequestLocation;
  dropoff?: RequestLocation | null;
  route: RoadRoute | null | undefined;
  trailing?: ReactNode;
}

export function RequestOverview({
  service,
  vehicle,
  pickup,
  dropoff,
  route,
  trailing,
}: RequestOverviewProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`catalog.services.${service}`);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile {...SERVICE_ICONS[service]} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full">
            <Text variant="bodyStrong">
              {route ? `${name} · ${formatDistance(route.distanceKm, route.isEstimated)}` : name}
            </Text>
            <Text variant="small" color="onSurfaceVariant">
              {describeVehicle(vehicle)}
            </Text>
          </View>
          {trailing}
        </View>
      </View>
      <View className="h-px bg-outline" />
      <AddressSummary pickup={pickup} dropoff={dropoff} />
    </>
  );
}
