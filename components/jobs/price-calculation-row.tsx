import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DetailRow } from "@/components/ui/detail-row";
import type { Job } from "@/lib/api/generated";
import { formatPriceBreakdown } from "@/lib/jobs/format-price-breakdown";

export function PriceCalculationRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={t("jobs.detail.calculation")}
      value={formatPriceBreakdown(job.priceBreakdown, job.routeKm ?? 0)}
    />
  );
}
