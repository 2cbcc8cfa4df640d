import { type ReactElement, useState } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { DetailRow } from "@/components/ui/detail-row";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS } from "@/constants/icons";
import type { PriceBreakdown, Service } from "@/lib/api/generated";
import { formatDistance, formatMoney } from "@/lib/i18n/format";
import { formatPriceBreakdown } from "@/lib/jobs/format-price-breakdown";
import {
  calculateExamplePriceCents,
  ratesFormSchema,
  type RatesFormValues,
} from "@/lib/pricing/rates";

const DEFAULT_TOW_KM = 20;
const EXAMPLE_TOW_KMS = [5, DEFAULT_TOW_KM, 85];

interface PriceExampleProps {
  service: Service;
  control: Control<RatesFormValues, unknown, PriceBreakdown>;
}

/** What a driver would pay at the rates that are being typed. */
export function PriceExample({ service, control }: PriceExampleProps): ReactElement {
  const { t } = useTranslation();
  const [towKm, setTowKm] = useState(DEFAULT_TOW_KM);
  const rates = ratesFormSchema.safeParse(useWatch({ control })).data;

  function formatPrice({ isHeavy }: { isHeavy: boolean }): string {
    return rates ? formatMoney(calculateExamplePriceCents(rates, { towKm, isHeavy })) : "R$ –";
  }

  const calculation = rates
    ? formatPriceBreakdown({ ...rates, heavySurchargeCents: 0 }, towKm)
    : t("pricing.example.incomplete");

  return (
    <Card className="gap-2">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="smallStrong" color="onSurfaceVariant">
            {t("pricing.example.title")}
          </Text>
          <Text aria-live="polite" variant="hero" isCompact>
            {formatPrice({ isHeavy: false })}
          </Text>
          <Text variant="small" color="onSurfaceVariant">
            {calculation}
          </Text>
        </View>
        <IconTile {...SERVICE_ICONS[service]} />
      </View>
      {service === "tow" && (
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {EXAMPLE_TOW_KMS.map((distanceKm) => (
            <Chip
              key={distanceKm}
              label={formatDistance(distanceKm)}
              isSelected={distanceKm === towKm}
              onPress={() => setTowKm(distanceKm)}
            />
          ))}
        </View>
      )}
      <View className="border-t border-outline pt-3">
        <DetailRow
          label={t("pricing.example.heavyVehicle")}
          value={formatPrice({ isHeavy: true })}
        />
      </View>
    </Card>
  );
}
