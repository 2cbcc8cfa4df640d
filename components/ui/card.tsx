import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/theme.config";

interface CardProps extends PropsWithChildren {
  /** Makes the whole card a button. */
  onPress?(): void;
  accessibilityLabel?: string;
  borderColor?: ColorName;
  className?: string;
}

export function Card({
  onPress,
  accessibilityLabel,
  borderColor = "outline",
  className = "",
  children,
}: CardProps): ReactElement {
  const style = { borderColor: useTheme().colors[borderColor] };
  const cardClassName = `rounded-card border bg-surface p-4 ${className}`;
  if (!onPress) {
    return (
      <View className={cardClassName} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${cardClassName} active:opacity-70`}
      style={style}
    >
      {children}
    </Pressable>
  );
}
