import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ReviewAction, ReviewActionKind } from "@/lib/api/generated";
import { formatActionAuthor } from "@/lib/review/format";
import type { ColorName } from "@/theme.config";
import { RecordSection } from "./record-section";

const ACTION_ICONS: Record<ReviewActionKind, { icon: IconName; color: ColorName }> = {
  application_approved: { icon: "check-decagram", color: "success" },
  application_rejected: { icon: "close-circle", color: "error" },
  user_suspended: { icon: "account-lock", color: "error" },
  user_reinstated: { icon: "account-check", color: "success" },
  job_closed: { icon: "stop-circle", color: "warning" },
  report_resolved: { icon: "flag-checkered", color: "info" },
  coverage_enabled: { icon: "map-marker-check", color: "success" },
  coverage_disabled: { icon: "map-marker-off", color: "error" },
};

export function ActionRow({ action }: { action: ReviewAction }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row gap-3">
      <IconTile {...ACTION_ICONS[action.kind]} size={36} />
      <View className="flex-1">
        <Text variant="smallStrong">{t(`reviewer.actions.${action.kind}`)}</Text>
        {action.reason ? <Text variant="small">{action.reason}</Text> : null}
        <Text variant="caption" color="onSurfaceVariant">
          {formatActionAuthor(action)}
        </Text>
      </View>
    </View>
  );
}

/** What reviewers have done to a record, newest first. */
export function ActionHistory({ actions }: { actions: ReviewAction[] }): ReactElement | null {
  const { t } = useTranslation();
  if (actions.length === 0) return null;
  return (
    <RecordSection title={t("reviewer.actionHistory")}>
      <Card className="gap-4">
        {actions.map((action) => (
          <ActionRow key={action.id} action={action} />
        ))}
      </Card>
    </RecordSection>
  );
}
