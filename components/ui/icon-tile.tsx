import type { ReactElement } from "react";
import { View } from "react-native";
import type { IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/theme.config";
import { Icon } from "./icon";

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = "primaryText", size = 44 }: IconTileProps): ReactElement {
  const { getTint } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: getTint(color),
      }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.56)} />
    </View>
  );
}
