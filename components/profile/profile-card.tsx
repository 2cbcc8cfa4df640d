import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ApplicationStatusPill } from "@/components/application/application-status-pill";
import { LicencePlate } from "@/components/licence-plate";
import { DocumentImage } from "@/components/photos/document-image";
import { RatingSummary } from "@/components/stars";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { formatCity } from "@/lib/application/format";

export function ProfileCard({ profile }: { profile: ProfessionalProfile }): ReactElement {
  const { t } = useTranslation();
  const truckType = t(`catalog.truckTypes.${profile.truckType}`);
  return (
    <Card className="gap-1 overflow-hidden">
      <View className="-mx-4 -mt-4 mb-2">
        <DocumentImage documentId={profile.truckPhotoIds[0]} label={truckType} className="h-44" />
        <View className="absolute right-3 top-3">
          <LicencePlate plate={profile.truckPlate} />
        </View>
      </View>
      <Text variant="title">{profile.legalName}</Text>
      <Text variant="small" color="onSurfaceVariant">
        {truckType} · {formatCity(profile.baseCity)}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <RatingSummary average={profile.ratingAverage} count={profile.ratingCount} />
        <ApplicationStatusPill status={profile.status} />
      </View>
    </Card>
  );
}
