import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/ui/menu";
import { SERVICE_ICONS } from "@/constants/icons";
import type { RequestSummary } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { formatJobEnd } from "@/lib/jobs/earnings";
import { navigateTo } from "@/lib/navigation/navigation";

export function EndedJobRow({ job }: { job: RequestSummary }): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = SERVICE_ICONS[job.service];
  const service = t(`catalog.services.${job.service}`);
  return (
    <MenuRow
      icon={icon}
      color={job.payment ? color : "onSurfaceVariant"}
      label={`${service} · ${formatJobEnd(job.statusChangedAt)}`}
      value={
        job.payment ? formatMoney(job.payment.amountCents) : t(`catalog.statuses.${job.status}`)
      }
      onPress={() => navigateTo({ name: "JobDetail", params: { requestId: job.id } })}
    />
  );
}
