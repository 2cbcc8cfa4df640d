import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LicencePlate } from "@/components/licence-plate";
import { RouteSummary } from "@/components/route-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useRouteLookup } from "@/hooks/use-route";
import type { RequestOutline } from "@/lib/request-draft/request-input";
import { ServiceHeading } from "./service-heading";

interface RequestSummaryCardProps {
  outline: RequestOutline;
  onChangeVehicle(): void;
}

export function RequestSummaryCard({
  outline: { service, vehicle, pickup, dropoff },
  onChangeVehicle,
}: RequestSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: route } = useRouteLookup(pickup, dropoff);
  return (
    <Card className="gap-3">
      <ServiceHeading
        service={service}
        vehicle={vehicle}
        route={route}
        trailing={vehicle.plate ? <LicencePlate plate={vehicle.plate} /> : null}
      />
      <View className="h-px bg-outline" />
      <RouteSummary
        pickup={{ title: pickup.address, subtitle: pickup.area }}
        dropoff={dropoff && { title: dropoff.address, subtitle: dropoff.area }}
      />
      <View className="-mb-4 border-t border-outline">
        <Button
          label={t("request.details.changeVehicle")}
          icon="swap-horizontal"
          variant="link"
          size="touchTarget"
          onPress={onChangeVehicle}
        />
      </View>
    </Card>
  );
}
