import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RatingList } from "@/components/ratings/rating-list";
import { Header } from "@/components/ui/header";
import { ListScreen } from "@/components/ui/screen";
import { useCurrentUser } from "@/hooks/use-session";

export function RatingsReceivedScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useCurrentUser();
  return (
    <ListScreen header={<Header title={t("earnings.ratingsTitle")} />}>
      <RatingList professionalId={id} />
    </ListScreen>
  );
}
