import type { ReactElement } from "react";
import { View } from "react-native";
import type { DailyEarnings } from "@/lib/api/generated";
import { getBestDayCents } from "@/lib/jobs/earnings";

const MIN_BAR_HEIGHT = 4;

interface DailyBarsProps {
  days: DailyEarnings[];
  highlightedDate: string | undefined;
  color: string;
  height: number;
}

export function DailyBars({ days, highlightedDate, color, height }: DailyBarsProps): ReactElement {
  const heightPerCent = height / Math.max(1, getBestDayCents(days));
  return (
    <View className="flex-row items-end" style={{ height }}>
      {days.map(({ date, totalCents }) => (
        <View key={date} className="flex-1 items-center">
          <View
            className={`w-2/3 rounded ${date === highlightedDate ? "" : "opacity-45"}`}
            style={{
              backgroundColor: color,
              height: Math.max(MIN_BAR_HEIGHT, totalCents * heightPerCent),
            }}
          />
        </View>
      ))}
    </View>
  );
}
