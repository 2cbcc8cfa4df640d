import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./text";

function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .filter((word) => !/^(d[aeo]s?|e|&)$/i.test(word));
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join("")
    .toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-surfaceVariant ${isLarge ? "h-14 w-14" : "h-11 w-11"}`}
    >
      <Text variant={isLarge ? "heading" : "bodyStrong"} isCompact>
        {getInitials(name)}
      </Text>
    </View>
  );
}
