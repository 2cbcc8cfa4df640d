import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/theme.config";
import { Icon } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

export function MenuGroup({ children }: PropsWithChildren): ReactElement {
  return <View className="rounded-card border border-outline bg-surface py-1.5">{children}</View>;
}

interface MenuRowProps {
  icon: IconName;
  color: ColorName;
  label: string;
  value?: string;
  onPress(): void;
}

export function MenuRow({ icon, color, label, value, onPress }: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-2 pl-4 pr-3 active:opacity-60"
    >
      <IconTile icon={icon} color={color} size={36} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="bodyStrong" className="max-w-full">
          {label}
        </Text>
        {value ? (
          <Text variant="small" color="onSurfaceVariant" className="max-w-full">
            {value}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="onSurfaceVariant" size={22} />
    </Pressable>
  );
}
