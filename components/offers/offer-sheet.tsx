import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QuerySection } from "@/components/activity/query-section";
import { RatingSection } from "@/components/ratings/rating-section";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { usePublicProfileQuery } from "@/hooks/use-offers";
import type { Offer } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { OfferTerms } from "./offer-terms";
import { ProfessionalRow } from "./professional-row";
import { PublicProfileDetails } from "./public-profile-view";

interface OfferSheetProps {
  offer: Offer;
  onHire(offer: Offer): void;
  onClose(): void;
}

export function OfferSheet({ offer, onHire, onClose }: OfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const profileQuery = usePublicProfileQuery(offer.professional.id);
  return (
    <Sheet
      isVisible
      title={t("offers.detailTitle")}
      onClose={onClose}
      footer={
        <Button
          label={t("offers.hireForPrice", { price: formatMoney(offer.priceCents) })}
          onPress={() => onHire(offer)}
        />
      }
    >
      <Card className="gap-3">
        <ProfessionalRow professional={offer.professional} />
        <OfferTerms offer={offer} />
      </Card>
      <QuerySection query={profileQuery} skeleton={<SkeletonBlock className="h-32" />}>
        {(profile) => <PublicProfileDetails profile={profile} />}
      </QuerySection>
      <Notice tone="info" icon="check-decagram" message={t("offers.verified")} />
      <RatingSection professionalId={offer.professional.id} />
    </Sheet>
  );
}
