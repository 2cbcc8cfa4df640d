import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import type { Lookup } from "@/hooks/use-lookup";
import { translateError } from "@/lib/i18n/error-messages";

/** Offers one retry for those of `lookups` that are slow or failed, and otherwise shows nothing. */
export function LookupNotice({ lookups }: { lookups: Lookup<unknown>[] }): ReactElement | null {
  const { t } = useTranslation();
  const retryableLookups = lookups.filter(({ error, isSlow }) => error || isSlow);
  if (retryableLookups.length === 0) return null;

  const error = retryableLookups.find((lookup) => lookup.error)?.error;
  const showsLastResult = retryableLookups.some(({ lastData }) => lastData !== undefined);
  return (
    <Notice
      tone="warning"
      title={showsLastResult ? t("location.lookup.lastResult") : undefined}
      message={error ? translateError(error) : t("location.lookup.slow")}
      action={{
        label: t("common.retry"),
        onPress: () => retryableLookups.forEach(({ retry }) => retry()),
      }}
    />
  );
}
