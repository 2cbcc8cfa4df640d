import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { Icon } from "./icon";
import { Text } from "./text";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  role?: "radio" | "checkbox";
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = "radio",
}: ChipProps): ReactElement {
  const color = isSelected ? "background" : "onSurface";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-sheet px-4 py-2.5 ${isSelected ? "bg-onSurface" : "bg-surfaceVariant"}`}
      >
        {icon && <Icon name={icon} color={color} size={18} />}
        <Text variant="smallStrong" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
