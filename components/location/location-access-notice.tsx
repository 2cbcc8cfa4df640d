import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useLocationAccess } from "@/hooks/use-location";

/** Names the permission or GPS state with its way forward, and shows nothing once access is granted. */
export function LocationAccessNotice({
  hint = "",
}: {
  /** A sentence on what the state means for the calling screen. */
  hint?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { access, requiresSettings, requestAccess } = useLocationAccess();
  if (access === undefined || access === "granted") return null;

  const promptLabel = t(access === "servicesDisabled" ? "location.turnOn" : "location.allow");
  return (
    <Notice
      tone={access === "undetermined" ? "info" : "warning"}
      icon={access === "undetermined" ? "crosshairs-gps" : "crosshairs-off"}
      title={t(`location.access.${access}.title`)}
      message={`${t(`location.access.${access}.message`)} ${hint}`.trim()}
      action={{
        label: requiresSettings ? t("common.openSettings") : promptLabel,
        onPress: requestAccess,
      }}
    />
  );
}

/** For a granted permission with no GPS fix. */
export function NoFixNotice({ onRetry }: { onRetry?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="crosshairs-question"
      title={t("location.noFix.title")}
      message={t("location.noFix.message")}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  );
}
