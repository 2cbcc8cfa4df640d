import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusPill } from "@/components/status-pill";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS } from "@/constants/icons";
import type { ReviewedJob } from "@/lib/api/generated";
import { formatDateTime } from "@/lib/i18n/format";

export function ReviewedJobRow({ job }: { job: ReviewedJob }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3 border-b border-outline pb-3">
      <IconTile {...SERVICE_ICONS[job.service]} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong">{t(`catalog.services.${job.service}`)}</Text>
          <StatusPill status={job.status} />
        </View>
        <Text variant="small" color="onSurfaceVariant">
          {formatDateTime(job.createdAt)}
        </Text>
      </View>
    </View>
  );
}
