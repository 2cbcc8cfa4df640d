import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicationStatusView } from "@/components/application/application-status-view";
import { RecentJobs } from "@/components/earnings/recent-jobs";
import { TodaySummary, TodaySummarySkeleton } from "@/components/earnings/today-summary";
import { ActiveJobCard } from "@/components/jobs/active-job-card";
import { IncomingRequestCards } from "@/components/jobs/incoming-request-cards";
import { OnlineToggle } from "@/components/jobs/online-toggle";
import { UnderReviewToggle } from "@/components/jobs/under-review-toggle";
import { UnsentChangesNotice } from "@/components/jobs/unsent-changes-notice";
import { NotificationNotice } from "@/components/notification-notice";
import { SuspensionNotice } from "@/components/suspension-notice";
import { TabHeader } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useIsAvailable } from "@/hooks/use-presence";
import { useProfessionalProfileQuery } from "@/hooks/use-professional-profile";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useCurrentUser } from "@/hooks/use-session";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { isReadyToWork } from "@/lib/application/status";

function DashboardSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <TodaySummarySkeleton />
    </>
  );
}

function Dashboard({ profile }: { profile: ProfessionalProfile | null }): ReactElement {
  const isAvailable = useIsAvailable();
  if (!profile || !isReadyToWork(profile)) {
    return (
      <>
        {profile?.status === "pending" && <UnderReviewToggle />}
        {/* Removing the last price leaves the professional online, and sharing their location. */}
        {profile?.status === "approved" && isAvailable && <OnlineToggle hasPrices={false} />}
        <ApplicationStatusView profile={profile} />
      </>
    );
  }
  return (
    <>
      <OnlineToggle hasPrices />
      <IncomingRequestCards />
      <NotificationNotice />
      <TodaySummary ratingAverage={profile.ratingAverage} />
      <RecentJobs />
    </>
  );
}

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { suspensionReason } = useCurrentUser();
  const profileQuery = useProfessionalProfileQuery();
  useRefetchOnFocus(profileQuery.refetch);

  return (
    <Screen header={<TabHeader title={t("jobs.today")} />}>
      <UnsentChangesNotice />
      <ActiveJobCard />
      {suspensionReason === null ? (
        <QueryView query={profileQuery} skeleton={<DashboardSkeleton />}>
          {(profile) => <Dashboard profile={profile} />}
        </QueryView>
      ) : (
        <SuspensionNotice />
      )}
    </Screen>
  );
}
