import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stars } from "@/components/stars";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Rating, ReceivedRating } from "@/lib/api/generated";
import { formatDate } from "@/lib/i18n/format";

interface RatingCardProps extends PropsWithChildren {
  rating: Rating | ReceivedRating;
  /** Usually the author's name; null for an erased author. */
  title: string | null;
}

export function RatingCard({ rating, title, children }: RatingCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyStrong" className="max-w-full">
          {title ?? t("rating.anonymousAuthor")}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatDate(rating.createdAt)}
        </Text>
      </View>
      <Stars count={rating.stars} size={18} />
      {rating.comment ? <Text variant="small">{rating.comment}</Text> : null}
      {children}
    </Card>
  );
}
