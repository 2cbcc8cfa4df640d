import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoGrid } from "@/components/photos/photo-grid";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { ProblemReport } from "@/lib/api/generated";
import { formatDateTime } from "@/lib/i18n/format";

export function OutcomePill({ outcome }: Pick<ProblemReport, "outcome">): ReactElement {
  const { t } = useTranslation();
  if (!outcome) return <Pill label={t("reports.underReview")} color="warning" />;
  return (
    <Pill
      label={t(`reports.outcomes.${outcome}`)}
      color={outcome === "dismissed" ? "onSurfaceVariant" : "success"}
    />
  );
}

export function ReportCard({ report }: { report: ProblemReport }): ReactElement {
  const { t } = useTranslation();
  const photos = report.photoIds.map((documentId, index) => ({
    documentId,
    label: t("reports.photo", { number: index + 1 }),
  }));
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <OutcomePill outcome={report.outcome} />
        <Text variant="caption" color="onSurfaceVariant">
          {formatDateTime(report.createdAt)}
        </Text>
      </View>
      <Text variant="bodyStrong">{t(`reports.categories.${report.category}`)}</Text>
      {report.description ? (
        <Text variant="small" color="onSurfaceVariant">
          {report.description}
        </Text>
      ) : null}
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {report.resolutionNote ? (
        <Notice
          tone="info"
          icon="message-reply-text"
          title={t("reports.reply")}
          message={report.resolutionNote}
        />
      ) : null}
    </Card>
  );
}
