import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatNumber, formatRating } from "@/lib/i18n/format";

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Stars({ count, size = 16 }: { count: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("common.stars", { count })} className="flex-row">
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value <= count ? "star" : "star-outline"}
          color={value <= count ? "star" : "onSurfaceVariant"}
          size={size}
        />
      ))}
    </View>
  );
}

/** A professional's average and rating count on one line. */
export function RatingSummary({
  average,
  count,
}: {
  average: number | null;
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  if (average === null) {
    return (
      <Text variant="small" color="onSurfaceVariant">
        {t("common.unrated")}
      </Text>
    );
  }

  return (
    <View
      accessible
      aria-label={t("common.ratingSummary", { average: formatRating(average), count })}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" color="star" size={16} />
      <Text variant="smallStrong">{formatRating(average)}</Text>
      <Text variant="small" color="onSurfaceVariant">
        ({formatNumber(count)})
      </Text>
    </View>
  );
}
