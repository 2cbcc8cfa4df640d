import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";
import { translateError } from "@/lib/i18n/error-messages";
import { Icon } from "./icon";
import { Text } from "./text";

const TONE_ICONS = {
  info: "information",
  success: "check-circle",
  warning: "alert",
  error: "alert-circle",
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline banner with an optional way forward. */
export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { getTint } = useTheme();
  return (
    <View className="overflow-hidden rounded-control bg-surface">
      <View className="flex-row gap-3 p-3" style={{ backgroundColor: getTint(tone) }}>
        <Icon name={icon} color={tone} size={20} />
        <View className="flex-1">
          {title ? <Text variant="smallStrong">{title}</Text> : null}
          <Text variant="small">{message}</Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => action.onPress()}
              className="-mb-3 -mt-1 min-h-12 justify-center active:opacity-60"
            >
              <Text variant="smallStrong" color={tone}>
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </View>
    </View>
  );
}

/** Shows and announces why a call failed, and nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const message = error && translateError(error);
  useAnnouncement(message);
  return message ? <Notice tone="error" message={message} /> : null;
}
