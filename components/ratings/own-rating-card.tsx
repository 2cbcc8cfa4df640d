import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useHasPassed } from "@/hooks/use-has-passed";
import type { Rating } from "@/lib/api/generated";
import { formatDateTime } from "@/lib/i18n/format";
import { navigateTo } from "@/lib/navigation/navigation";
import { RatingCard } from "./rating-card";

interface OwnRatingCardProps {
  requestId: string;
  rating: Rating;
}

export function OwnRatingCard({ requestId, rating }: OwnRatingCardProps): ReactElement {
  const { t } = useTranslation();
  const isEditable = !useHasPassed(rating.editableUntil);
  return (
    <RatingCard rating={rating} title={t("rating.own")}>
      {isEditable && (
        <>
          <Button
            label={t("rating.editTitle")}
            icon="pencil"
            variant="secondary"
            size="touchTarget"
            className="mt-1.5"
            onPress={() => navigateTo({ name: "RequestProgress", params: { requestId } })}
          />
          <Text variant="caption" color="onSurfaceVariant" className="text-center">
            {t("rating.editableUntil", { time: formatDateTime(rating.editableUntil) })}
          </Text>
        </>
      )}
    </RatingCard>
  );
}
