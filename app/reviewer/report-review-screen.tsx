import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { RecordSkeleton } from "@/components/reviewer/record-skeleton";
import { ReportRecord } from "@/components/reviewer/reports/report-record";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { useReportQuery } from "@/hooks/use-review-reports";
import { navigateTo } from "@/lib/navigation/navigation";

export function ReportReviewScreen({ reportId }: ScreenProps<"ReportReview">): ReactElement {
  const { t } = useTranslation();
  const query = useReportQuery(reportId);
  const isOpen = query.data?.report.outcome === null;
  return (
    <Screen
      header={<Header title={t("reviewer.reports.detailTitle")} />}
      footer={
        isOpen && (
          <Button
            label={t("reviewer.resolution.title")}
            onPress={() => navigateTo({ name: "ReportResolution", params: { reportId } })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<RecordSkeleton />}>
        {(detail) => <ReportRecord detail={detail} />}
      </QueryView>
    </Screen>
  );
}
