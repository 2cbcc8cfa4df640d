import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/reviewer/reason-sheet";
import { RecordAge } from "@/components/reviewer/record-age";
import { ReviewedJobRow } from "@/components/reviewer/reviewed-job-row";
import { AddressSummary } from "@/components/route-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { useCloseJobAsReviewerMutation } from "@/hooks/use-review-users";
import { useToast } from "@/hooks/use-toast";
import { getErrorCode } from "@/lib/api/errors";
import type { ReviewedJob } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { isRequestActive } from "@/lib/requests/request-state";
import { formatPartyName } from "@/lib/review/format";

function ActiveJobDetails({ job }: { job: ReviewedJob }): ReactElement {
  const { t } = useTranslation();
  const mutation = useCloseJobAsReviewerMutation(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showToast = useToast();

  function reportEndedJob(error: Error): void {
    // The refetch removes an ended job's card, and with it the sheet that shows the error.
    if (getErrorCode(error) === "job_not_active") showToast(t("errors.job_not_active"));
  }

  return (
    <>
      <DetailRow
        label={t("reviewer.jobs.lastChange")}
        value={<RecordAge timestamp={job.statusChangedAt} />}
      />
      {job.pickup && <AddressSummary pickup={job.pickup} dropoff={job.dropoff} />}
      <Button
        label={t("reviewer.decisions.closeJob.title")}
        icon="stop-circle-outline"
        variant="secondary"
        size="touchTarget"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          decision="closeJob"
          recordId={job.id}
          mutation={mutation}
          onError={reportEndedJob}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** A job of the reviewed user. An active one can be closed from here. */
export function UserJobCard({ job }: { job: ReviewedJob }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      <ReviewedJobRow job={job} />
      <DetailRow label={t("reviewer.roles.driver")} value={formatPartyName(job.driver.name)} />
      {job.professional && (
        <DetailRow
          label={t("reviewer.roles.professional")}
          value={formatPartyName(job.professional.name)}
        />
      )}
      {job.priceCents !== null && (
        <DetailRow label={t("reviewer.jobs.agreedPrice")} value={formatMoney(job.priceCents)} />
      )}
      {isRequestActive(job.status) && <ActiveJobDetails job={job} />}
    </Card>
  );
}
