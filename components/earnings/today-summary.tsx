import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { QuerySection } from "@/components/activity/query-section";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useEarningsQuery } from "@/hooks/use-jobs";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { Earnings } from "@/lib/api/generated";
import { formatMoney, formatNumber, formatRating } from "@/lib/i18n/format";
import { navigateTo } from "@/lib/navigation/navigation";
import { fixedColors } from "@/theme.config";
import { DailyBars } from "./daily-bars";
import { EarningsCard } from "./earnings-card";

const openEarnings = (): void => navigateTo({ name: "Earnings" });

function TodayCard({ earnings: { today, last7Days } }: { earnings: Earnings }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable role="button" className="active:opacity-80" onPress={openEarnings}>
      <EarningsCard
        title={t("earnings.received.today")}
        totalCents={today.totalCents}
        caption={t("earnings.last7Days", { amount: formatMoney(last7Days.totalCents) })}
        trailing={
          <View className="w-28">
            <DailyBars
              days={last7Days.days}
              highlightedDate={today.days[0]?.date}
              color={fixedColors.white}
              height={60}
            />
          </View>
        }
      />
    </Pressable>
  );
}

interface StatCardProps {
  label: string;
  value: string;
  hasStar?: boolean;
  onPress(): void;
}

function StatCard({ label, value, hasStar, onPress }: StatCardProps): ReactElement {
  return (
    <Card
      className="flex-1 justify-between"
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
    >
      <Text variant="small" color="onSurfaceVariant">
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="title" className="shrink">
          {value}
        </Text>
        {hasStar && <Icon name="star" color="star" size={20} />}
      </View>
    </Card>
  );
}

export function TodaySummarySkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-28" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-20 flex-1" />
        <SkeletonBlock className="h-20 flex-1" />
      </View>
    </Skeleton>
  );
}

export function TodaySummary({ ratingAverage }: { ratingAverage: number | null }): ReactElement {
  const { t } = useTranslation();
  const earningsQuery = useEarningsQuery();
  useRefetchOnFocus(earningsQuery.refetch);
  return (
    <QuerySection
      query={earningsQuery}
      skeleton={<TodaySummarySkeleton />}
      errorTitle={t("earnings.title")}
    >
      {(earnings) => (
        <>
          <TodayCard earnings={earnings} />
          <View className="flex-row gap-3">
            <StatCard
              label={t("earnings.jobsToday")}
              value={formatNumber(earnings.today.jobCount)}
              onPress={openEarnings}
            />
            <StatCard
              label={t("earnings.yourRating")}
              value={ratingAverage === null ? t("earnings.unrated") : formatRating(ratingAverage)}
              hasStar={ratingAverage !== null}
              onPress={() => navigateTo({ name: "RatingsReceived" })}
            />
          </View>
        </>
      )}
    </QuerySection>
  );
}
