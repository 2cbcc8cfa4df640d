import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { EventTimeline } from "@/components/activity/event-timeline";
import { PaymentCard } from "@/components/activity/payment-card";
import { RouteCard } from "@/components/activity/route-card";
import { DriverRow } from "@/components/jobs/driver-row";
import { PriceCalculationRow } from "@/components/jobs/price-calculation-row";
import { RatingCard } from "@/components/ratings/rating-card";
import { JobReports } from "@/components/reports/job-reports";
import { Card } from "@/components/ui/card";
import { Header } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useJobQuery } from "@/hooks/use-jobs";

export function JobDetailScreen({ requestId }: ScreenProps<"JobDetail">): ReactElement {
  const { t } = useTranslation();
  const jobQuery = useJobQuery(requestId);
  return (
    <Screen header={<Header title={t("jobs.detail.title")} />}>
      <QueryView query={jobQuery} skeleton={<ListSkeleton />}>
        {(job) => (
          <>
            <PaymentCard request={job} />
            {job.rating && <RatingCard rating={job.rating} title={t("jobs.detail.rating")} />}
            <Card className="gap-3">
              <DriverRow job={job} />
              <PriceCalculationRow job={job} />
            </Card>
            <RouteCard request={job} />
            <EventTimeline entries={job.timeline} />
            <JobReports requestId={job.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
