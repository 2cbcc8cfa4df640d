import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { MINUTE_MS } from "@/constants/time";
import { useServerTime } from "@/hooks/use-server-time";
import { formatAge } from "@/lib/i18n/format";

export function RecordAge({ timestamp }: { timestamp: string }): ReactElement {
  const ageMs = useServerTime(MINUTE_MS) - Date.parse(timestamp);
  return (
    <Text variant="small" color="onSurfaceVariant">
      {formatAge(ageMs)}
    </Text>
  );
}
