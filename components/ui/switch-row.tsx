import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { fixedColors } from "@/theme.config";
import { Text } from "./text";

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  leading?: ReactNode;
  isBusy?: boolean;
  accessibilityLabel?: string;
}

/** The whole row is the switch, which gives one free hand a large target. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  leading,
  isBusy = false,
  accessibilityLabel = label,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      aria-busy={isBusy}
      accessibilityHint={description}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="small" color="onSurfaceVariant">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={`h-8 w-14 justify-center rounded-full px-1 ${isOn ? "items-end bg-success" : "items-start bg-onSurfaceVariant/60"}`}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-white">
          {isBusy && <ActivityIndicator aria-hidden color={fixedColors.black} />}
        </View>
      </View>
    </Pressable>
  );
}
