import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { JobReports } from "@/components/reports/job-reports";
import { AddressSummary } from "@/components/route-summary";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import type { Job } from "@/lib/api/generated";
import { isCancellable } from "@/lib/requests/request-state";
import { CancelJobButton } from "./cancel-job-button";
import { PriceCalculationRow } from "./price-calculation-row";

/** Opens the whole route and the rare actions, which stay out of reach of a stray tap at the wheel. */
export function JobOptionsButton({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        accessibilityLabel={t("jobs.active.options")}
        isFloating
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t("jobs.active.options")} onClose={() => setIsOpen(false)}>
        <Card className="gap-3">
          {job.pickup && <AddressSummary pickup={job.pickup} dropoff={job.dropoff} />}
          <PriceCalculationRow job={job} />
        </Card>
        <JobReports requestId={job.id} />
        {isCancellable(job.status) && <CancelJobButton requestId={job.id} />}
      </Sheet>
    </>
  );
}
