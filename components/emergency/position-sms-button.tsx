import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { MissingAppDialog } from "@/components/missing-app-dialog";
import { Button } from "@/components/ui/button";
import { useServices } from "@/hooks/use-runtime";
import type { Coordinates } from "@/lib/api/generated";
import { formatCoordinates } from "@/lib/coordinates";

function createSmsUrl(body: string): string {
  // iOS separates the body with "&" where Android follows RFC 5724.
  return `sms:${Platform.OS === "ios" ? "&" : "?"}body=${encodeURIComponent(body)}`;
}

/** Opens a prefilled SMS. Without `position` the user completes it with a landmark. */
export function PositionSmsButton({ position }: { position?: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { linking } = useServices();
  const [isSmsAppMissing, setIsSmsAppMissing] = useState(false);
  const label = t(position ? "emergency.sms.sendPosition" : "emergency.sms.sendWithoutPosition");
  const body = position
    ? t("emergency.sms.body", { coordinates: formatCoordinates(position) })
    : t("emergency.sms.bodyWithoutPosition");

  async function openSmsApp(): Promise<void> {
    const isOpened = await linking.openUrl(createSmsUrl(body));
    setIsSmsAppMissing(!isOpened);
  }

  return (
    <>
      <Button label={label} icon="message-text" variant="secondary" onPress={openSmsApp} />
      <MissingAppDialog
        isVisible={isSmsAppMissing}
        title={label}
        message={t("emergency.sms.noApp")}
        value={body}
        onDismiss={() => setIsSmsAppMissing(false)}
      />
    </>
  );
}
