import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventTimeline } from "@/components/activity/event-timeline";
import { ReportCard } from "@/components/reports/report-card";
import { ActionHistory } from "@/components/reviewer/action-history";
import { ReviewedJobRow } from "@/components/reviewer/reviewed-job-row";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";
import type { ReportDetail } from "@/lib/api/generated";
import { formatDistance, formatMoney } from "@/lib/i18n/format";
import { formatReportParties } from "@/lib/review/format";
import { describeVehicle } from "@/lib/vehicles/format-vehicle";
import { DrivenRouteSection } from "./driven-route-section";
import { PartyHistorySection } from "./party-history-section";

function JobTermsCard({ detail }: { detail: ReportDetail }): ReactElement {
  const { t } = useTranslation();
  const { report, job, paymentMethod } = detail;
  return (
    <Card className="gap-2.5">
      <ReviewedJobRow job={job} />
      <DetailRow
        label={t("reviewer.jobs.agreedPrice")}
        value={<Text variant="title">{formatMoney(report.priceCents)}</Text>}
      />
      {paymentMethod && (
        <DetailRow
          label={t("reviewer.jobs.payment")}
          value={t(`catalog.paymentMethods.${paymentMethod}`)}
        />
      )}
      {job.routeKm !== null && (
        <DetailRow label={t("reviewer.jobs.quotedDistance")} value={formatDistance(job.routeKm)} />
      )}
      {job.vehicle && (
        <DetailRow label={t("reviewer.jobs.vehicle")} value={describeVehicle(job.vehicle)} />
      )}
      {job.notes ? <DetailRow label={t("reviewer.jobs.notes")} value={job.notes} /> : null}
    </Card>
  );
}

export function ReportRecord({ detail }: { detail: ReportDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small" color="onSurfaceVariant">
        {formatReportParties(detail.report)}
      </Text>
      <ReportCard report={detail.report} />
      <ActionHistory actions={detail.actions} />
      <JobTermsCard detail={detail} />
      <DrivenRouteSection detail={detail} />
      <EventTimeline entries={detail.timeline} />
      <PartyHistorySection
        title={t("reviewer.reports.reportedUser")}
        history={detail.reportedUser}
      />
      <PartyHistorySection title={t("reviewer.reports.reporter")} history={detail.reporter} />
    </>
  );
}
