import type { Offer } from "@/lib/api/generated";

export const OFFER_SORTS = ["price", "eta", "rating"] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];
export type OfferHighlight = "cheapest" | "fastest";

const COMPARATORS: Record<OfferSort, (first: Offer, second: Offer) => number> = {
  price: (first, second) => first.priceCents - second.priceCents || first.etaMin - second.etaMin,
  eta: (first, second) => first.etaMin - second.etaMin || first.priceCents - second.priceCents,
  rating: ({ professional: first }, { professional: second }) =>
    (second.ratingAverage ?? 0) - (first.ratingAverage ?? 0) ||
    second.ratingCount - first.ratingCount,
};

/** Returns the offers with the best first. */
export function sortOffers(offers: Offer[], sort: OfferSort): Offer[] {
  return [...offers].sort(COMPARATORS[sort]);
}

function isBestValue(value: number, values: number[]): boolean {
  return value === Math.min(...values) && value < Math.max(...values);
}

/** A highlight requires that no offer is better and that at least one is worse. */
export function listHighlights(offer: Offer, offers: Offer[]): OfferHighlight[] {
  const pricesCents = offers.map(({ priceCents }) => priceCents);
  const etasMin = offers.map(({ etaMin }) => etaMin);
  const highlights: OfferHighlight[] = [];
  if (isBestValue(offer.priceCents, pricesCents)) highlights.push("cheapest");
  if (isBestValue(offer.etaMin, etasMin)) highlights.push("fastest");
  return highlights;
}
