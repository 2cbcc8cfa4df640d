import { i18n } from "@/lib/i18n/i18n";
import { formatPriceBreakdown } from "@/lib/jobs/format-price-breakdown";

beforeAll(() => i18n.changeLanguage("en"));

it.each([
  [0, 0, "Your base fee"],
  [410, 0, "R$150 + 85 km × R$4.10"],
  [0, 30_000, "R$150 + R$300 (heavy)"],
  [400, 30_000, "R$150 + 85 km × R$4 + R$300 (heavy)"],
])(
  "formats %d cents per km and a surcharge of %d cents as %s",
  (perKmCents, heavySurchargeCents, expected) => {
    expect(
      formatPriceBreakdown({ baseFeeCents: 15_000, perKmCents, heavySurchargeCents }, 85),
    ).toBe(expected);
  },
);
