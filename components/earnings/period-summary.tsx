import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import type { Earnings } from "@/lib/api/generated";
import { EARNINGS_PERIODS, type EarningsPeriodName } from "@/lib/jobs/earnings";
import { EarningsCard } from "./earnings-card";
import { EarningsChart } from "./earnings-chart";
import { MethodTotals } from "./method-totals";

interface PeriodSummaryProps {
  earnings: Earnings;
  period: EarningsPeriodName;
  onSelectPeriod(period: EarningsPeriodName): void;
}

export function PeriodSummary({
  earnings,
  period,
  onSelectPeriod,
}: PeriodSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { totalCents, jobCount, methods } = earnings[period];
  return (
    <>
      <View role="radiogroup" className="-my-1 flex-row flex-wrap gap-x-2">
        {EARNINGS_PERIODS.map((option) => (
          <Chip
            key={option}
            label={t(`earnings.periods.${option}`)}
            isSelected={option === period}
            onPress={() => onSelectPeriod(option)}
          />
        ))}
      </View>
      <EarningsCard
        title={t(`earnings.received.${period}`)}
        totalCents={totalCents}
        caption={t("earnings.jobCount", { count: jobCount })}
      />
      <EarningsChart earnings={earnings} period={period} />
      {jobCount > 0 && <MethodTotals methods={methods} />}
    </>
  );
}
