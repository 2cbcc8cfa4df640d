import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "@/lib/api/errors";
import { translateError } from "@/lib/i18n/error-messages";
import { EmptyState } from "./empty-state";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t("common.retry"), onPress: onRetry };
  if (getErrorCode(error) === "offline") {
    return (
      <EmptyState
        picture="cloud-off-outline"
        color="warning"
        title={t("common.offline")}
        message={t("common.offlineHint")}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      picture="alert-outline"
      color="error"
      title={t("common.loadFailed")}
      message={translateError(error)}
      action={action}
    />
  );
}
