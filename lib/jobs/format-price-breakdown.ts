import type { PriceBreakdown } from "@/lib/api/generated";
import { formatDistance, formatMoney } from "@/lib/i18n/format";
import { i18n } from "@/lib/i18n/i18n";

/** "R$ 150 + 20 km × R$ 4". */
export function formatPriceBreakdown(
  { baseFeeCents, perKmCents, heavySurchargeCents }: PriceBreakdown,
  towDistanceKm = 0,
): string {
  const terms = [formatMoney(baseFeeCents)];
  if (perKmCents > 0) terms.push(`${formatDistance(towDistanceKm)} × ${formatMoney(perKmCents)}`);
  if (heavySurchargeCents > 0) {
    terms.push(i18n.t("jobs.price.heavySurcharge", { amount: formatMoney(heavySurchargeCents) }));
  }
  return terms.length > 1 ? terms.join(" + ") : i18n.t("jobs.price.baseFeeOnly");
}
