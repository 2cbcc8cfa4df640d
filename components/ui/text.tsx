import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import { type ColorName, typography } from "@/theme.config";

export const MAX_FONT_SCALE = 2;
const COMPACT_MAX_FONT_SCALE = 1.2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** For text in a shape of fixed size, such as a plate or a tab: it scales only slightly. */
  isCompact?: boolean;
  /** Gives every digit one width, so that a countdown does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "onSurface",
  isCompact,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      testID={isCompact ? "compact-text" : undefined}
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
