import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EndedJobRow } from "@/components/earnings/ended-job-row";
import { PeriodSummary } from "@/components/earnings/period-summary";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Header } from "@/components/ui/header";
import { MenuGroup } from "@/components/ui/menu";
import { PagedList } from "@/components/ui/paged-list";
import { ListScreen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useEarningsQuery, useEndedJobsQuery } from "@/hooks/use-jobs";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { EarningsPeriodName } from "@/lib/jobs/earnings";

function EarningsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-10 w-56" />
      <SkeletonBlock className="h-28" />
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="h-56" />
    </Skeleton>
  );
}

function EarningsList(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<EarningsPeriodName>("today");
  const { data: earnings, error, refetch } = useEarningsQuery();
  const jobsQuery = useEndedJobsQuery();
  useRefetchOnFocus(refetch);
  if (!earnings) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <EarningsSkeleton />;
  }

  return (
    <PagedList
      query={jobsQuery}
      header={
        <>
          <PeriodSummary earnings={earnings} period={period} onSelectPeriod={setPeriod} />
          <Text role="heading" variant="heading" className="mt-1">
            {t("earnings.allJobs")}
          </Text>
        </>
      }
      getKey={(job) => job.id}
      renderItem={(job) => (
        <MenuGroup>
          <EndedJobRow job={job} />
        </MenuGroup>
      )}
      emptyState={
        <EmptyState
          picture="cash"
          color="tertiary"
          title={t("earnings.emptyTitle")}
          message={t("earnings.emptyMessage")}
        />
      }
    />
  );
}

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen header={<Header title={t("earnings.title")} />}>
      <EarningsList />
    </ListScreen>
  );
}
