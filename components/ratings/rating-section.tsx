import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QuerySection } from "@/components/activity/query-section";
import { Button } from "@/components/ui/button";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useRatingsQuery } from "@/hooks/use-ratings";
import { flattenPages } from "@/lib/api/query-options";
import { RatingCard } from "./rating-card";
import { RatingDistribution } from "./rating-distribution";

/** A professional's ratings inside other scrolling content, a page at a time. */
export function RatingSection({ professionalId }: { professionalId: string }): ReactElement {
  const { t } = useTranslation();
  const ratingsQuery = useRatingsQuery(professionalId);
  return (
    <>
      <Text role="heading" variant="heading">
        {t("rating.ratings")}
      </Text>
      <QuerySection query={ratingsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(data) => (
          <>
            <RatingDistribution page={data.pages[0]} />
            {data.pages[0]?.ratingCount === 0 && (
              <Text color="onSurfaceVariant">{t("rating.empty")}</Text>
            )}
            {flattenPages(data).map((rating) => (
              <RatingCard key={rating.id} rating={rating} title={rating.authorFirstName} />
            ))}
          </>
        )}
      </QuerySection>
      {ratingsQuery.hasNextPage && (
        <Button
          label={t("rating.showMore")}
          variant="link"
          isBusy={ratingsQuery.isFetchingNextPage}
          onPress={ratingsQuery.fetchNextPage}
        />
      )}
    </>
  );
}
