import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { type QueryState, QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { resetHistory } from "@/lib/navigation/navigation";

interface UnavailableJobViewProps {
  kind: "incoming" | "active";
  query: QueryState<unknown>;
}

/** The loading, error and empty states of a request or job that a notification opened. */
export function UnavailableJobView({ kind, query }: UnavailableJobViewProps): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-72" />
      <SkeletonBlock className="h-10 w-1/2" />
      <SkeletonBlock className="h-24" />
      <SkeletonBlock className="h-16" />
    </Skeleton>
  );
  return (
    <Screen header={<Header title={t(`jobs.${kind}.title`)} />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            picture={kind === "incoming" ? "timer-sand-complete" : "tow-truck"}
            title={t(`jobs.${kind}.emptyTitle`)}
            message={t(`jobs.${kind}.emptyMessage`)}
            action={{ label: t("jobs.backToJobs"), onPress: () => resetHistory({ name: "Jobs" }) }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
