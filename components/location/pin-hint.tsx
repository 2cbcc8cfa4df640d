import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { type Pin, requiresConfirmation } from "@/lib/request-draft/pin";

/** Says how to move `pin`, and asks for that when its position is only approximate. */
export function PinHint({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  if (requiresConfirmation(pin)) {
    return (
      <Notice
        tone="info"
        icon="map-marker-question"
        title={t("location.approximatePin.title")}
        message={t("location.approximatePin.message")}
      />
    );
  }
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {t("location.pinHint")}
    </Text>
  );
}
