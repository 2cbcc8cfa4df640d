import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmergencySheet } from "@/components/emergency/emergency-sheet";
import { Notice } from "@/components/ui/notice";
import { useAnnouncement } from "@/hooks/use-announcement";

export function NotCoveredNotice(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useAnnouncement(t("errors.not_covered"));
  return (
    <>
      <Notice
        tone="error"
        icon="map-marker-off"
        title={t("errors.not_covered")}
        message={t("request.pickup.notCoveredHint")}
        action={{
          label: t("request.pickup.emergencyNumbers"),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <EmergencySheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
