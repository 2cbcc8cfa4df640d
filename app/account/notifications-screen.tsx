import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useServices } from "@/hooks/use-runtime";

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  const header = <Header title={t("account.notifications.title")} />;

  if (status === "granted") {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t("common.openSettings")}
            variant="secondary"
            onPress={linking.openSettings}
          />
        }
      >
        <EmptyState
          picture="bell-ring"
          color="success"
          title={t("account.notifications.onTitle")}
          message={t("account.notifications.onHint")}
        />
      </Screen>
    );
  }
  const actionLabel = t(
    status === "blocked" ? "common.openSettings" : "account.notifications.enable",
  );
  return (
    <Screen header={header} footer={<Button label={actionLabel} onPress={requestPermission} />}>
      <EmptyState
        picture="bell-off"
        color="warning"
        title={t("account.notifications.offTitle")}
        message={t("account.notifications.offHint")}
      />
    </Screen>
  );
}
