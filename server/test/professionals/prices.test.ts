import { describe, expect, it } from "vitest";
import { createApprovedApplicant, createPendingApplicant } from "../support/applications";

const PRICES_PATH = "/me/professional/prices";
const TOW_PRICE = {
  service: "tow",
  baseFeeCents: 15_000,
  perKmCents: 410,
  heavySurchargeCents: 30_000,
};
const JUMP_PRICE = { service: "jump", baseFeeCents: 9000, perKmCents: 0, heavySurchargeCents: 0 };

describe("PUT /me/professional/prices", () => {
  it("saves the prices without a new review", async () => {
    const professional = await createApprovedApplicant();

    const response = await professional.put(PRICES_PATH, { prices: [JUMP_PRICE, TOW_PRICE] });

    expect(response.body).toMatchObject({ status: "approved", prices: [TOW_PRICE, JUMP_PRICE] });
  });

  it("removes the price of a service that the input omits", async () => {
    const professional = await createPendingApplicant();
    await professional.put(PRICES_PATH, { prices: [TOW_PRICE, JUMP_PRICE] });

    const response = await professional.put(PRICES_PATH, { prices: [JUMP_PRICE] });

    expect(response.body.prices).toEqual([JUMP_PRICE]);
  });

  it("removes the price of a service that leaves the application", async () => {
    const professional = await createApprovedApplicant();
    await professional.put(PRICES_PATH, { prices: [TOW_PRICE, JUMP_PRICE] });

    const response = await professional.submitApplication({ services: ["tow"] });

    expect(response.body.prices).toEqual([TOW_PRICE]);
  });

  it.each([
    [{ service: "fuel" }, { "prices.1.service": "invalid" }],
    [{ service: "jump" }, { prices: "invalid" }],
    [{ baseFeeCents: 99 }, { "prices.1.baseFeeCents": "too_small" }],
    [{ baseFeeCents: 1e12 }, { "prices.1.baseFeeCents": "too_large" }],
    [{ perKmCents: 410.5 }, { "prices.1.perKmCents": "invalid" }],
    [{ heavySurchargeCents: -1 }, { "prices.1.heavySurchargeCents": "too_small" }],
  ])("rejects %j with field errors %j", async (overrides, expectedFields) => {
    const professional = await createPendingApplicant();

    const response = await professional.put(PRICES_PATH, {
      prices: [JUMP_PRICE, { ...TOW_PRICE, ...overrides }],
    });

    expect(response.body.fields).toEqual(expectedFields);
  });
});
