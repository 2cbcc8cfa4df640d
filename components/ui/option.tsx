import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

const INDICATOR_ICONS = {
  radio: { selected: "check-circle", unselected: "circle-outline" },
  checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
} as const;

interface OptionProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
  leading?: ReactNode;
  role?: "radio" | "checkbox";
  className?: string;
}

/** One choice of a group, drawn as a bordered row. */
export function Option({
  label,
  description,
  isSelected,
  onPress,
  leading,
  role = "radio",
  className = "",
}: OptionProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-control border bg-surface px-4 py-3 active:opacity-70 ${isSelected ? "border-primary" : "border-outline"} ${className}`}
    >
      {leading}
      <View className="shrink grow">
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="small" color="onSurfaceVariant">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? "selected" : "unselected"]}
        color={isSelected ? "primaryText" : "onSurfaceVariant"}
        size={22}
      />
    </Pressable>
  );
}
