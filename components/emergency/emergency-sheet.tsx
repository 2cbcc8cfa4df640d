import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LocationAccessNotice, NoFixNotice } from "@/components/location/location-access-notice";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { usePositionQuery } from "@/hooks/use-location";
import { formatCoordinates } from "@/lib/coordinates";
import { EmergencyNumbers } from "./emergency-numbers";
import { PositionSmsButton } from "./position-sms-button";
import { SafetyAdvice } from "./safety-advice";

function PositionNotice(): ReactElement {
  const { isError, refetch } = usePositionQuery("emergency");
  return isError ? <NoFixNotice onRetry={refetch} /> : <LocationAccessNotice />;
}

function PositionFooter(): ReactElement {
  const { t } = useTranslation();
  const { data: position, isLoading } = usePositionQuery("emergency");
  const status = t(isLoading ? "location.locating" : "emergency.positionUnknown");
  return (
    <>
      <View className="border-t border-outline pt-2">
        <Text variant="small" color="onSurfaceVariant" className="text-center" selectable>
          {position
            ? t("emergency.position", { coordinates: formatCoordinates(position) })
            : status}
        </Text>
      </View>
      <PositionSmsButton position={position} />
    </>
  );
}

/** Calls no API, so it works signed out, offline and outside coverage. */
export function EmergencySheet(props: { isVisible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...props} title={t("emergency.title")} footer={<PositionFooter />}>
      <EmergencyNumbers />
      <PositionNotice />
      <SafetyAdvice />
      <Notice tone="info" icon="highway" message={t("emergency.tollHighways")} />
    </Sheet>
  );
}
