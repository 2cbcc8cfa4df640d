import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OutcomePill } from "@/components/reports/report-card";
import { RecordSection } from "@/components/reviewer/record-section";
import { UserCard } from "@/components/reviewer/users/user-card";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";
import type { PartyHistory } from "@/lib/api/generated";
import { formatDate, formatNumber } from "@/lib/i18n/format";
import { formatReportParties } from "@/lib/review/format";

const ENTRY_CLASS_NAME = "items-start gap-1 border-t border-outline pt-3";

/** One party of a report, with their earlier reports and cancellations. */
export function PartyHistorySection({
  title,
  history,
}: {
  title: string;
  history: PartyHistory;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordSection title={title}>
      <UserCard user={history.user} />
      <Card className="gap-3">
        <DetailRow
          label={t("reviewer.reports.receivedReports")}
          value={formatNumber(history.receivedReportCount)}
        />
        <DetailRow
          label={t("reviewer.reports.cancellations")}
          value={formatNumber(history.cancellationCount)}
        />
        {history.otherReports.map((report) => (
          <View key={report.id} accessible className={ENTRY_CLASS_NAME}>
            <Text variant="smallStrong">{t(`reports.categories.${report.category}`)}</Text>
            {report.description ? (
              <Text variant="small" numberOfLines={3}>
                {report.description}
              </Text>
            ) : null}
            <Text variant="caption" color="onSurfaceVariant">
              {formatReportParties(report)} · {formatDate(report.createdAt)}
            </Text>
            <OutcomePill outcome={report.outcome} />
          </View>
        ))}
        {history.cancellations.map(({ requestId, service, reason, at }) => (
          <View key={requestId} accessible className={ENTRY_CLASS_NAME}>
            <Text variant="smallStrong">
              {t("reviewer.reports.cancellation", { service: t(`catalog.services.${service}`) })}
            </Text>
            {reason ? <Text variant="small">{reason}</Text> : null}
            <Text variant="caption" color="onSurfaceVariant">
              {formatDate(at)}
            </Text>
          </View>
        ))}
      </Card>
    </RecordSection>
  );
}
