import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SuspensionNotice } from "@/components/suspension-notice";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { type QueryState, QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useCurrentUser } from "@/hooks/use-session";
import { resetHistory } from "@/lib/navigation/navigation";

interface UnavailableJobViewProps {
  kind: "incoming" | "active";
  query: QueryState<unknown>;
}

function JobSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-72" />
      <SkeletonBlock className="h-10 w-1/2" />
      <SkeletonBlock className="h-24" />
      <SkeletonBlock className="h-16" />
    </Skeleton>
  );
}

function JobEmptyState({ kind }: Pick<UnavailableJobViewProps, "kind">): ReactElement {
  const { t } = useTranslation();
  const { suspensionReason } = useCurrentUser();
  // A suspension takes away a job that has not reached `arrived`.
  if (suspensionReason !== null) return <SuspensionNotice />;

  return (
    <EmptyState
      picture={kind === "incoming" ? "timer-sand-complete" : "tow-truck"}
      title={t(`jobs.${kind}.emptyTitle`)}
      message={t(`jobs.${kind}.emptyMessage`)}
      action={{ label: t("jobs.backToJobs"), onPress: () => resetHistory({ name: "Jobs" }) }}
    />
  );
}

/** The loading, error and empty states of the Incoming request and Active job screens. */
export function UnavailableJobView({ kind, query }: UnavailableJobViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t(`jobs.${kind}.title`)} />}>
      <QueryView query={query} skeleton={<JobSkeleton />}>
        {() => <JobEmptyState kind={kind} />}
      </QueryView>
    </Screen>
  );
}
