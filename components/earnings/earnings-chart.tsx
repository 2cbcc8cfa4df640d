import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import type { DailyEarnings, Earnings } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { type EarningsPeriodName, formatCalendarDate, getBestDayCents } from "@/lib/jobs/earnings";
import { DailyBars } from "./daily-bars";

const CHART_HEIGHT = 96;
const MONTH_LABEL_INTERVAL_DAYS = 5;

function describeDay({ date, totalCents }: DailyEarnings): string {
  return `${formatCalendarDate(date, { day: "numeric", month: "long" })}: ${formatMoney(totalCents)}`;
}

function getAxisLabel(period: EarningsPeriodName, date: string, index: number): string {
  if (period !== "month") return formatCalendarDate(date, { weekday: "short" }).replace(".", "");
  return index % MONTH_LABEL_INTERVAL_DAYS === 0 ? String(index + 1) : "";
}

export function EarningsChart({
  earnings,
  period,
}: {
  earnings: Earnings;
  period: EarningsPeriodName;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A single bar compares with nothing, so today is drawn beside the days before it.
  const { days } = earnings[period === "today" ? "last7Days" : period];
  const paidDays = days.filter(({ totalCents }) => totalCents > 0);

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="bodyStrong">
          {t(`earnings.chartTitles.${period}`)}
        </Text>
        {paidDays.length > 0 && (
          <Text variant="small" color="onSurfaceVariant">
            {t("earnings.bestDay", { amount: formatMoney(getBestDayCents(days)) })}
          </Text>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={paidDays.map(describeDay).join(", ") || t("earnings.jobCount", { count: 0 })}
        className="gap-1.5"
      >
        <DailyBars
          days={days}
          highlightedDate={earnings.today.days[0]?.date}
          color={colors.tertiary}
          height={CHART_HEIGHT}
        />
        <View className="flex-row">
          {days.map(({ date }, index) => (
            <View key={date} className="flex-1 items-center">
              <Text
                variant="caption"
                color="onSurfaceVariant"
                className="w-10 text-center"
                isCompact
              >
                {getAxisLabel(period, date, index)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
