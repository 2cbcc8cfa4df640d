import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MINUTE_MS } from "@/constants/time";
import { useServerTime } from "@/hooks/use-server-time";
import { formatAge } from "@/lib/i18n/format";

export function RecordAge({ timestamp }: { timestamp: string }): ReactElement {
  const ageMs = useServerTime(MINUTE_MS) - Date.parse(timestamp);
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="clock-outline" color="onSurfaceVariant" size={14} />
      <Text variant="small" color="onSurfaceVariant">
        {formatAge(ageMs)}
      </Text>
    </View>
  );
}
