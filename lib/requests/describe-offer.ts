import type { Offer } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { i18n } from "@/lib/i18n/i18n";

export function describeNewOffer({ professional, priceCents, etaMin }: Offer): string {
  return i18n.t("offers.announcement", {
    name: professional.legalName,
    price: formatMoney(priceCents),
    minutes: etaMin,
  });
}
