import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useNotificationPermission } from "@/hooks/use-notification-permission";

/** Offers to turn notifications on, and shows nothing while they are. */
export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();
  if (status === undefined || status === "granted") return null;

  return (
    <Notice
      tone="info"
      icon="bell-off"
      title={t("account.notifications.offTitle")}
      message={t("account.notifications.offHint")}
      action={{
        label: t(status === "blocked" ? "common.openSettings" : "account.notifications.enable"),
        onPress: requestPermission,
      }}
    />
  );
}
