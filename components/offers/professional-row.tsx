import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LicencePlate } from "@/components/licence-plate";
import { RatingSummary } from "@/components/stars";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { OfferProfessional } from "@/lib/api/generated";

interface ProfessionalRowProps {
  professional: OfferProfessional;
  /** Known only after the hire. It takes the place of the verification badge. */
  truckPlate?: string;
}

export function ProfessionalRow({ professional, truckPlate }: ProfessionalRowProps): ReactElement {
  const { t } = useTranslation();
  const hasPlate = truckPlate !== undefined;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={professional.legalName} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="bodyStrong" className="shrink" isCompact={hasPlate}>
            {professional.legalName}
          </Text>
          {!hasPlate && <Icon name="check-decagram" color="info" size={16} />}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <RatingSummary average={professional.ratingAverage} count={professional.ratingCount} />
          <Text variant="small" color="onSurfaceVariant" className="max-w-full">
            {t(`catalog.truckTypes.${professional.truckType}`)}
          </Text>
        </View>
      </View>
      {hasPlate && <LicencePlate plate={truckPlate} />}
    </View>
  );
}
