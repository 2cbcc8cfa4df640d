import { listHighlights, sortOffers } from "@/lib/requests/offer-ranking";
import { CHEAPEST_OFFER, FASTEST_OFFER, HIRED_PROFESSIONAL } from "@/test/fixtures/activity";

describe("sortOffers", () => {
  it.each([
    ["price", { etaMin: 20 }],
    ["eta", { priceCents: 30_000 }],
    ["rating", { professional: { ...HIRED_PROFESSIONAL, ratingCount: 1 } }],
  ] as const)("breaks a tie of %s with the second criterion", (sort, overrides) => {
    const worseOffer = { ...CHEAPEST_OFFER, ...overrides };

    expect(sortOffers([worseOffer, CHEAPEST_OFFER], sort)).toEqual([CHEAPEST_OFFER, worseOffer]);
  });

  it("puts an unrated professional last by rating", () => {
    const unratedOffer = {
      ...CHEAPEST_OFFER,
      professional: { ...HIRED_PROFESSIONAL, ratingAverage: null },
    };

    expect(sortOffers([unratedOffer, FASTEST_OFFER], "rating")).toEqual([
      FASTEST_OFFER,
      unratedOffer,
    ]);
  });
});

describe("listHighlights", () => {
  it("returns none for a single offer", () => {
    expect(listHighlights(CHEAPEST_OFFER, [CHEAPEST_OFFER])).toEqual([]);
  });

  it("returns both for an offer that is the cheapest and the fastest", () => {
    const bestOffer = { ...CHEAPEST_OFFER, etaMin: 5 };

    expect(listHighlights(bestOffer, [bestOffer, FASTEST_OFFER])).toEqual(["cheapest", "fastest"]);
  });
});
