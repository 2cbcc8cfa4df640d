import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { Offer } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import type { OfferHighlight } from "@/lib/requests/offer-ranking";
import { PaymentMethods } from "./payment-methods";
import { ProfessionalRow } from "./professional-row";

const HIGHLIGHT_COLORS = { cheapest: "success", fastest: "info" } as const;

interface OfferCardProps {
  offer: Offer;
  highlights: OfferHighlight[];
  isHireDisabled: boolean;
  onOpen(): void;
  onHire(): void;
}

export function OfferCard({
  offer,
  highlights,
  isHireDisabled,
  onOpen,
  onHire,
}: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-1">
      {/* Not the whole card: a screen reader cannot reach a button inside another button. */}
      <Pressable
        role="button"
        accessibilityHint={t("offers.openHint")}
        onPress={onOpen}
        className="gap-1.5 active:opacity-70"
      >
        <View className="flex-row items-center">
          <View className="flex-1">
            <ProfessionalRow professional={offer.professional} />
          </View>
          <Icon name="chevron-right" color="onSurfaceVariant" size={22} />
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="display" isCompact>
              {formatMoney(offer.priceCents)}
            </Text>
            <View className="max-w-full flex-row flex-wrap gap-1">
              {highlights.map((highlight) => (
                <Pill
                  key={highlight}
                  label={t(`offers.${highlight}`)}
                  color={HIGHLIGHT_COLORS[highlight]}
                />
              ))}
            </View>
          </View>
          <Text variant="heading">{t("common.minutes", { minutes: offer.etaMin })}</Text>
        </View>
      </Pressable>
      <View className="flex-row items-center justify-between gap-2">
        <PaymentMethods accepted={offer} />
        <Button
          label={t("offers.hire")}
          accessibilityLabel={t("offers.hireNamed", { name: offer.professional.legalName })}
          size="touchTarget"
          isDisabled={isHireDisabled}
          onPress={onHire}
          className="min-w-28"
        />
      </View>
    </Card>
  );
}
