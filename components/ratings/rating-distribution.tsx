import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "@/components/progress-bar";
import { Stars } from "@/components/stars";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { RatingPage } from "@/lib/api/generated";
import { formatNumber, formatRating } from "@/lib/i18n/format";

/** The average beside one bar for each number of stars. It shows nothing until there is a rating. */
export function RatingDistribution({
  page,
}: {
  page: RatingPage | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!page?.ratingAverage) return null;

  const formatCount = (count: number): string =>
    t("rating.count", { count, total: formatNumber(count) });
  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
      <View className="items-center gap-0.5">
        <Text variant="hero">{formatRating(page.ratingAverage)}</Text>
        <Stars count={Math.round(page.ratingAverage)} />
        <Text variant="caption" color="onSurfaceVariant">
          {formatCount(page.ratingCount)}
        </Text>
      </View>
      <View className="min-w-32 flex-1 gap-1">
        {page.distribution.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            aria-label={`${t("common.stars", { count: stars })}: ${formatCount(count)}`}
            className="flex-row items-center gap-2"
          >
            <Text variant="captionStrong" isTabular isCompact>
              {stars}
            </Text>
            <View className="flex-1">
              <ProgressBar fraction={count / page.ratingCount} color="star" />
            </View>
            <Text
              variant="caption"
              color="onSurfaceVariant"
              className="min-w-8 text-right"
              isTabular
              isCompact
            >
              {formatNumber(count)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
