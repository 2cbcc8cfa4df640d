import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RouteCard } from "@/components/activity/route-card";
import { RecordSection } from "@/components/reviewer/record-section";
import { Notice } from "@/components/ui/notice";
import type { ReportDetail } from "@/lib/api/generated";

export function DrivenRouteSection({ detail }: { detail: ReportDetail }): ReactElement {
  const { t } = useTranslation();
  const { job, drivenRoute } = detail;
  const route = drivenRoute.length > 1 ? { geometry: drivenRoute, isEstimated: false } : null;
  return (
    <RecordSection title={t("reviewer.reports.drivenRoute")}>
      {!route && <Notice tone="info" message={t("reviewer.reports.noDrivenRoute")} />}
      <RouteCard request={{ ...job, route }} />
    </RecordSection>
  );
}
