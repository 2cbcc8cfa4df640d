import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./text";

/** A label with its value at the other end, or below it when they do not fit on one line. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string | ReactElement;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text variant="small" color="onSurfaceVariant">
        {label}
      </Text>
      {typeof value === "string" ? (
        <Text variant="smallStrong" className="max-w-full" selectable>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}
