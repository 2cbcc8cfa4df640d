import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import type { IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/use-theme";
import { type ColorName, fixedColors } from "@/theme.config";

interface IconProps {
  name: IconName;
  color?: ColorName | keyof typeof fixedColors;
  size?: number;
}

/** Decorative: the control or text around it carries the accessible name. */
export function Icon({ name, color = "onSurface", size = 24 }: IconProps): ReactElement {
  const palette = { ...useTheme().colors, ...fixedColors };
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
