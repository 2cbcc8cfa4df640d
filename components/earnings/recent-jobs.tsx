import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QuerySection } from "@/components/activity/query-section";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { MenuGroup } from "@/components/ui/menu";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useEndedJobsQuery } from "@/hooks/use-jobs";
import type { RequestSummary } from "@/lib/api/generated";
import { flattenPages } from "@/lib/api/query-options";
import { navigateTo } from "@/lib/navigation/navigation";
import { EndedJobRow } from "./ended-job-row";

const RECENT_JOB_COUNT = 4;

function RecentJobList({ jobs }: { jobs: RequestSummary[] }): ReactElement {
  const { t } = useTranslation();
  if (jobs.length === 0) {
    return (
      <EmptyState
        picture="tow-truck"
        title={t("earnings.emptyTitle")}
        message={t("earnings.emptyMessage")}
      />
    );
  }
  return (
    <View>
      <View className="-mr-3 -mt-2 flex-row flex-wrap items-center justify-between">
        <Text role="heading" variant="heading">
          {t("earnings.recentJobs")}
        </Text>
        <Button
          label={t("earnings.seeAll")}
          variant="link"
          size="touchTarget"
          onPress={() => navigateTo({ name: "Earnings" })}
        />
      </View>
      <MenuGroup>
        {jobs.map((job) => (
          <EndedJobRow key={job.id} job={job} />
        ))}
      </MenuGroup>
    </View>
  );
}

export function RecentJobs(): ReactElement {
  const { t } = useTranslation();
  const jobsQuery = useEndedJobsQuery();
  return (
    <QuerySection
      query={jobsQuery}
      skeleton={<ListSkeleton rowCount={3} />}
      errorTitle={t("earnings.recentJobs")}
    >
      {(pages) => <RecentJobList jobs={flattenPages(pages).slice(0, RECENT_JOB_COUNT)} />}
    </QuerySection>
  );
}
