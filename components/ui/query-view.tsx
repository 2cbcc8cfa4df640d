import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServerTime } from "@/hooks/use-server-time";
import { formatAge } from "@/lib/i18n/format";
import { convertToServerTime } from "@/lib/server-clock";
import { Button } from "./button";
import { ErrorState } from "./error-state";
import { Text } from "./text";

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): unknown;
}

function DataAge({ updatedAt }: { updatedAt: number }): ReactElement {
  const { t } = useTranslation();
  const age = formatAge(useServerTime() - convertToServerTime(updatedAt));
  return (
    <Text variant="small" color="onSurfaceVariant">
      {t("common.updated", { age })}
    </Text>
  );
}

/** Shows the age of the data and a retry while it cannot be refreshed, and otherwise nothing. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline() && !query.error) return null;

  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-control bg-surfaceVariant pl-3">
      <DataAge updatedAt={query.dataUpdatedAt} />
      <Button label={t("common.retry")} variant="link" size="touchTarget" onPress={query.refetch} />
    </View>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactElement;
  children(data: Data): ReactNode;
}

/** Draws the loading, error and stale states of `query`, and `children` once there is data. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
