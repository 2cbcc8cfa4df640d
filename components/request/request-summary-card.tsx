import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LicencePlate } from "@/components/licence-plate";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useRouteLookup } from "@/hooks/use-route";
import type { RequestOutline } from "@/lib/request-draft/request-input";
import { RequestOverview } from "./request-overview";

interface RequestSummaryCardProps {
  outline: RequestOutline;
  onChangeVehicle(): void;
}

export function RequestSummaryCard({
  outline,
  onChangeVehicle,
}: RequestSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: route } = useRouteLookup(outline.pickup, outline.dropoff);
  const { plate } = outline.vehicle;
  return (
    <Card className="gap-3">
      <RequestOverview
        {...outline}
        route={route}
        trailing={plate ? <LicencePlate plate={plate} /> : null}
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
