import type { ReactElement } from "react";
import { View } from "react-native";
import type { CoverageState } from "@/lib/api/generated";

/** A bar for the covered share of a state's cities, and nothing when none is covered. */
export function CoverageMeter({ state }: { state: CoverageState }): ReactElement | null {
  const { activeCityCount, cityCount } = state;
  if (activeCityCount === 0) return null;
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-surfaceVariant">
      <View
        className="h-full min-w-1.5 rounded-full bg-success"
        style={{ width: `${(100 * activeCityCount) / cityCount}%` }}
      />
    </View>
  );
}
