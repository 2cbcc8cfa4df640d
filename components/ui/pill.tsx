import type { ReactElement } from "react";
import { View } from "react-native";
import type { IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/theme.config";
import { Icon } from "./icon";
import { Text } from "./text";

interface PillProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Pill({ label, color, icon }: PillProps): ReactElement {
  const { getTint } = useTheme();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1"
      style={{ backgroundColor: getTint(color) }}
    >
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
