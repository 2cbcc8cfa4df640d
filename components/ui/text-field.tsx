import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import { sizes, typography } from "@/theme.config";
import { FieldError } from "./field-error";
import { MAX_FONT_SCALE, Text } from "./text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder or a heading already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorCode?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorCode,
  leading,
  trailing,
  className = "",
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, maxLength, value = "" } = inputProps;
  const { fontSize, fontFamily } = typography.body;
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text variant="smallStrong">{label}</Text>}
      <View
        className="rounded-control border bg-surface"
        style={{ borderColor: errorCode ? colors.error : validBorderColor }}
      >
        <View className="flex-row items-center gap-2 px-4">
          {leading}
          <TextInput
            aria-label={label}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.onSurfaceVariant}
            selectionColor={colors.primary}
            keyboardAppearance={colorScheme}
            textAlignVertical={multiline ? "top" : "center"}
            className="min-w-0 flex-1 py-3"
            style={[
              {
                fontSize,
                fontFamily,
                color: colors.onSurface,
                minHeight: multiline ? 96 : sizes.button - 2,
              },
              style,
            ]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {trailing}
        </View>
        {multiline && maxLength !== undefined && (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            className="px-4 pb-2 text-right"
            isTabular
          >
            {value.length}/{maxLength}
          </Text>
        )}
      </View>
      <FieldError code={errorCode} />
      {hint && !errorCode ? (
        <Text variant="small" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
