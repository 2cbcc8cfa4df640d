import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueueEmptyState } from "@/components/reviewer/queue-empty-state";
import { ReportSummaryCard } from "@/components/reviewer/reports/report-summary-card";
import { Chip } from "@/components/ui/chip";
import { TabHeader } from "@/components/ui/header";
import { PagedList } from "@/components/ui/paged-list";
import { ListScreen } from "@/components/ui/screen";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { type ReportStatus, useReportsQuery } from "@/hooks/use-review-reports";

const STATUSES: ReportStatus[] = ["open", "resolved"];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<ReportStatus>("open");
  const query = useReportsQuery(selectedStatus);
  useRefetchOnFocus(query.refetch);
  const total = useReportsQuery("open").data?.pages[0]?.openCount;

  return (
    <ListScreen
      header={
        <TabHeader
          title={t("reviewer.reports.title")}
          subtitle={total ? t("reviewer.reports.waiting", { total }) : undefined}
        />
      }
    >
      <View role="radiogroup" className="-my-1 flex-row flex-wrap gap-x-2">
        {STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`reviewer.reports.${status}.label`)}
            isSelected={status === selectedStatus}
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </View>
      <PagedList
        key={selectedStatus}
        query={query}
        getKey={(report) => report.id}
        renderItem={(report) => <ReportSummaryCard report={report} />}
        emptyState={
          <QueueEmptyState
            query={query}
            picture="flag-checkered"
            title={t(`reviewer.reports.${selectedStatus}.emptyTitle`)}
            message={t(`reviewer.reports.${selectedStatus}.emptyMessage`)}
          />
        }
      />
    </ListScreen>
  );
}
