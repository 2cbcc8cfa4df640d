import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/theme.config";

/** Decorative: the text beside it states the value. `fraction` goes from 0 to 1. */
export function ProgressBar({
  fraction,
  color,
}: {
  fraction: number;
  color: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-surfaceVariant">
      {fraction > 0 && (
        <View
          className="h-full min-w-1.5 rounded-full"
          style={{ width: `${100 * fraction}%`, backgroundColor: colors[color] }}
        />
      )}
    </View>
  );
}
