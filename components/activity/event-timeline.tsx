import type { ParseKeys } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { STATUS_COLORS } from "@/constants/icons";
import type { TimelineEntry } from "@/lib/api/generated";
import { formatTime } from "@/lib/i18n/format";
import { isSearchRestart } from "@/lib/requests/request-state";

function getLabelKey(entry: TimelineEntry): ParseKeys {
  if (entry.status === "cancelled") return `activity.cancelledBy.${entry.actorRole}`;
  return `activity.events.${isSearchRestart(entry) ? "restarted" : entry.status}`;
}

function EventRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center gap-0.5 pt-0.5">
        <Icon
          name={isLast ? "record-circle" : "check-circle"}
          color={isLast ? STATUS_COLORS[entry.status] : "onSurfaceVariant"}
          size={16}
        />
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-outline" />}
      </View>
      <View className={`flex-1 ${isLast ? "" : "pb-3"}`}>
        <Text variant={isLast ? "smallStrong" : "small"}>{t(getLabelKey(entry))}</Text>
        {entry.reason ? (
          <Text variant="small" color="onSurfaceVariant">
            {t("activity.reason", { reason: entry.reason })}
          </Text>
        ) : null}
      </View>
      <Text variant="small" color="onSurfaceVariant" isTabular>
        {formatTime(entry.at)}
      </Text>
    </View>
  );
}

/** Every recorded change of a request's status, with its time and reason. */
export function EventTimeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="bodyStrong" className="mb-3">
        {t("activity.timeline")}
      </Text>
      {entries.map((entry, index) => (
        <EventRow key={index} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </Card>
  );
}
