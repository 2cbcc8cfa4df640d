import { calculateExamplePriceCents, ratesFormSchema } from "@/lib/pricing/rates";

const VALID_VALUES = { baseFee: "150", perKm: "4", heavySurcharge: "300" };

describe("calculateExamplePriceCents", () => {
  it.each([
    { perKmCents: 400, towKm: 20, isHeavy: false, expectedCents: 23_000 },
    { perKmCents: 400, towKm: 20, isHeavy: true, expectedCents: 53_000 },
    { perKmCents: 410, towKm: 85, isHeavy: false, expectedCents: 49_900 },
    { perKmCents: 409, towKm: 5, isHeavy: false, expectedCents: 17_000 },
  ])(
    "gives $expectedCents for $towKm km at $perKmCents with isHeavy $isHeavy",
    ({ perKmCents, expectedCents, ...example }) => {
      const rates = { baseFeeCents: 15_000, perKmCents, heavySurchargeCents: 30_000 };

      expect(calculateExamplePriceCents(rates, example)).toBe(expectedCents);
    },
  );
});

describe("ratesFormSchema", () => {
  it("reads a blank surcharge as zero", () => {
    expect(
      ratesFormSchema.parse({ ...VALID_VALUES, heavySurcharge: " " }).heavySurchargeCents,
    ).toBe(0);
  });

  it.each([
    ["baseFee", "0,99", "too_small"],
    ["baseFee", "20.000,01", "too_large"],
    ["perKm", "", "required"],
    ["perKm", "4.105", "too_large"],
    ["heavySurcharge", "20.001", "too_large"],
  ])("rejects %s of %j with %s", (field, text, expectedError) => {
    const { error } = ratesFormSchema.safeParse({ ...VALID_VALUES, [field]: text });

    expect(error?.issues).toMatchObject([{ path: [field], message: expectedError }]);
  });
});
