import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { useRatingsQuery } from "@/hooks/use-ratings";
import { RatingCard } from "./rating-card";
import { RatingDistribution } from "./rating-distribution";

/** Every rating of a professional under their distribution. It goes in a ListScreen. */
export function RatingList({ professionalId }: { professionalId: string }): ReactElement {
  const { t } = useTranslation();
  const ratingsQuery = useRatingsQuery(professionalId);
  return (
    <PagedList
      query={ratingsQuery}
      header={<RatingDistribution page={ratingsQuery.data?.pages[0]} />}
      getKey={(rating) => rating.id}
      renderItem={(rating) => <RatingCard rating={rating} title={rating.authorFirstName} />}
      emptyState={
        <EmptyState
          picture="star-outline"
          color="warning"
          title={t("rating.empty")}
          message={t("rating.emptyHint")}
        />
      }
    />
  );
}
