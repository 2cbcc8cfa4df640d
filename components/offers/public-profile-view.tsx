import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoGrid } from "@/components/photos/photo-grid";
import { RatingSection } from "@/components/ratings/rating-section";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { SERVICE_ICONS } from "@/constants/icons";
import type { PublicProfile } from "@/lib/api/generated";
import { formatCity } from "@/lib/application/format";
import { PaymentMethods } from "./payment-methods";
import { ProfessionalRow } from "./professional-row";

/** The truck photos, base city and services. */
export function PublicProfileDetails({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation();
  const photos = profile.truckPhotoIds.map((documentId, index) => ({
    documentId,
    label: t("offers.truckPhoto", { number: index + 1 }),
  }));
  return (
    <>
      <PhotoGrid photos={photos} columnCount={2} />
      <View className="flex-row flex-wrap gap-2">
        <Pill label={formatCity(profile.baseCity)} icon="map-marker" color="onSurfaceVariant" />
        {profile.services.map((service) => (
          <Pill
            key={service}
            label={t(`catalog.services.${service}`)}
            {...SERVICE_ICONS[service]}
          />
        ))}
      </View>
    </>
  );
}

/** What drivers see of a professional on opening an offer, apart from the offer's own terms. */
export function PublicProfileView({ profile }: { profile: PublicProfile }): ReactElement {
  return (
    <>
      <Card className="gap-3">
        <ProfessionalRow professional={profile} />
        <PaymentMethods accepted={profile} />
      </Card>
      <PublicProfileDetails profile={profile} />
      <RatingSection professionalId={profile.id} />
    </>
  );
}
