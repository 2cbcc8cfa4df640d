import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/use-theme";
import { type ColorName, sizes } from "@/theme.config";
import { Icon } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  primary: { background: "bg-primary", color: "onPrimary" },
  secondary: { background: "bg-surfaceVariant", color: "onSurface" },
  danger: { background: "bg-error", color: "background" },
  text: { background: "", color: "onSurfaceVariant" },
  link: { background: "", color: "primaryText" },
  dangerText: { background: "", color: "error" },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** `jobButton` is for a professional's job actions and `touchTarget` for a button inside a card. */
  size?: "button" | "jobButton" | "touchTarget";
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "button",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <View
      className={`justify-center overflow-hidden rounded-control ${background} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      <TouchableRipple
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        style={{ minHeight: sizes[size], justifyContent: "center" }}
      >
        <View className="flex-row items-center justify-center gap-2 px-3 py-2">
          {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
          {icon && !isBusy && <Icon name={icon} color={color} size={20} />}
          <Text
            variant={size === "jobButton" ? "heading" : "bodyStrong"}
            color={color}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}
