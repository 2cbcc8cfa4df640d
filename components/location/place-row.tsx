import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/theme.config";

interface PlaceRowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  subtitle?: string | null;
  onPress(): void;
}

export function PlaceRow({
  icon,
  color = "onSurfaceVariant",
  title,
  subtitle,
  onPress,
}: PlaceRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      <IconTile icon={icon} color={color} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
