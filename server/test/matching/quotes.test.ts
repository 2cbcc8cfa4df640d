import { describe, expect, it } from "vitest";
import { calculateEtaMinutes, calculatePrice } from "../../src/matching/quotes";

const RATES = { baseFeeCents: 15_000, perKmCents: 400, heavySurchargeCents: 30_000 };

describe("calculatePrice", () => {
  it.each([
    [400, 20, 23_000],
    [410, 85, 49_900],
    [410, 84.9, 49_800],
    [500, 16.1, 23_100],
    [400, 0, 15_000],
  ])("rounds R$150 + %i cents × %d km half up to %i cents", (perKmCents, routeKm, expected) => {
    expect(calculatePrice({ ...RATES, perKmCents }, "car", routeKm).priceCents).toBe(expected);
  });

  it.each(["truck", "bus", "machine"] as const)(
    "adds the heavy surcharge for a %s",
    (vehicleClass) => {
      expect(calculatePrice(RATES, vehicleClass, 20).priceCents).toBe(53_000);
    },
  );

  it.each(["car", "motorcycle", "van", "pickup", "suv", "utility"] as const)(
    "adds no surcharge for a %s",
    (vehicleClass) => {
      expect(calculatePrice(RATES, vehicleClass, 20).heavySurchargeCents).toBe(0);
    },
  );

  it("applies no distance rate to a service without a route", () => {
    expect(calculatePrice(RATES, "car", null)).toMatchObject({ perKmCents: 0, priceCents: 15_000 });
  });
});

describe("calculateEtaMinutes", () => {
  it.each([
    [0, 5],
    [3.3, 5],
    [3.4, 6],
    [5, 8],
    [14, 21],
    [40, 60],
  ])("converts %d km to %i minutes", (distanceKm, expected) => {
    expect(calculateEtaMinutes(distanceKm)).toBe(expected);
  });
});
