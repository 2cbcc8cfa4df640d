import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/theme.config";
import { Icon } from "./icon";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  /** Draws a disc behind the icon, for a button over a map or a photo. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isFloating,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${isFloating ? "border border-outline bg-surface" : ""}`}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
