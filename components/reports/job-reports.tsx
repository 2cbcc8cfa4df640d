import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QuerySection } from "@/components/activity/query-section";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useOwnReportsQuery } from "@/hooks/use-own-reports";
import { navigateTo } from "@/lib/navigation/navigation";
import { ReportCard } from "./report-card";

interface JobReportsProps {
  requestId: string;
  /** False once the request has no hired professional; its earlier reports still show. */
  canReport?: boolean;
}

/** The user's own reports on a job, with their outcomes, and the button that starts another. */
export function JobReports({ requestId, canReport = true }: JobReportsProps): ReactElement {
  const { t } = useTranslation();
  const reportsQuery = useOwnReportsQuery(requestId);
  return (
    <>
      <QuerySection query={reportsQuery} errorTitle={t("reports.own")}>
        {(reports) => (
          <>
            {reports.length > 0 && (
              <Text role="heading" variant="heading">
                {t("reports.own")}
              </Text>
            )}
            {reports.map((report) => (
              <ReportCard key={report.id} report={report} />
            ))}
          </>
        )}
      </QuerySection>
      {canReport && (
        <Button
          label={t("reports.title")}
          icon="flag-outline"
          variant="secondary"
          onPress={() => navigateTo({ name: "ReportProblem", params: { requestId } })}
        />
      )}
    </>
  );
}
