import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DetailRow } from "@/components/ui/detail-row";
import { Text } from "@/components/ui/text";
import type { Offer } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { PaymentMethods } from "./payment-methods";

export function OfferTerms({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 border-t border-outline pt-3">
      <DetailRow
        label={t("activity.fixedPrice")}
        value={<Text variant="display">{formatMoney(offer.priceCents)}</Text>}
      />
      <DetailRow
        label={t("offers.arrival")}
        value={t("common.minutes", { minutes: offer.etaMin })}
      />
      <DetailRow label={t("offers.payment")} value={<PaymentMethods accepted={offer} />} />
    </View>
  );
}
