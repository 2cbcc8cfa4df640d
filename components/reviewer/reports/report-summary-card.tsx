import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CATEGORY_ICONS } from "@/components/reports/category-icons";
import { OutcomePill } from "@/components/reports/report-card";
import { RecordAge } from "@/components/reviewer/record-age";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { ReportSummary } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { navigateTo } from "@/lib/navigation/navigation";
import { formatReportParties } from "@/lib/review/format";

export function ReportSummaryCard({ report }: { report: ReportSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      onPress={() => navigateTo({ name: "ReportReview", params: { reportId: report.id } })}
      className="gap-3"
    >
      <View className="flex-row items-center gap-3">
        <IconTile {...CATEGORY_ICONS[report.category]} />
        <View className="flex-1">
          <Text variant="bodyStrong">{t(`reports.categories.${report.category}`)}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="small" color="onSurfaceVariant" className="max-w-full">
              {t(`catalog.services.${report.service}`)} · {formatMoney(report.priceCents)}
            </Text>
            <RecordAge timestamp={report.createdAt} />
          </View>
        </View>
        <Icon name="chevron-right" color="onSurfaceVariant" size={22} />
      </View>
      {report.description ? (
        <Text variant="small" numberOfLines={2}>
          {report.description}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-outline pt-3">
        <Text variant="caption" color="onSurfaceVariant" className="max-w-full">
          {formatReportParties(report)}
        </Text>
        {report.outcome && <OutcomePill outcome={report.outcome} />}
      </View>
    </Card>
  );
}
