import { describe, expect, it } from "vitest";
import { createRequestWithOffer, createTestJob, getRequest, listOffers } from "../support/requests";

const PIX_KEY = "contato@bandeirante.example";
const WITH_PIX = { professional: { pixKey: PIX_KEY } };

describe("completing a job", () => {
  it.each(["cash", "debit", "credit", "pix"])(
    "records the fixed price as paid by %s",
    async (paymentMethod) => {
      const { request } = await createTestJob({ ...WITH_PIX, status: "completed", paymentMethod });

      expect(request.payment).toEqual({ method: paymentMethod, amountCents: 23_000 });
    },
  );

  it.each([
    [undefined, "required"],
    ["credit", "invalid"],
    ["pix", "invalid"],
  ])("rejects method %s for a cash-only offer", async (paymentMethod, expectedError) => {
    const { professional, request } = await createTestJob({
      professional: { acceptsCard: false },
      status: "in_service",
    });

    const response = await professional.post(`/jobs/${request.id}/status`, {
      status: "completed",
      paymentMethod,
    });

    expect(response.body.fields).toEqual({ paymentMethod: expectedError });
  });

  it("leaves the job in service when the method is rejected", async () => {
    const { driver, professional, request } = await createTestJob({ status: "in_service" });

    await professional.post(`/jobs/${request.id}/status`, { status: "completed" });

    expect(await getRequest(driver, request.id)).toEqual(request);
  });
});

describe("payment methods", () => {
  it.each([
    [{ acceptsCard: false }, ["cash"]],
    [{ acceptsCard: true }, ["cash", "debit", "credit"]],
    [{ acceptsCard: false, pixKey: PIX_KEY }, ["cash", "pix"]],
  ])("of a professional with %j are %j", async (professional, expectedMethods) => {
    const { request } = await createTestJob({ professional });

    expect(request.paymentMethods).toEqual(expectedMethods);
  });
});

describe("the Pix payload", () => {
  it("holds the key and the fixed price", async () => {
    const { request } = await createTestJob({ ...WITH_PIX, status: "in_service" });

    expect(request.pixPayload).toMatch(new RegExp(`${PIX_KEY}.*5406230\\.00`));
  });

  it("is the same for both parties", async () => {
    const { professional, request } = await createTestJob(WITH_PIX);

    const response = await professional.get(`/jobs/${request.id}`);

    expect(response.body.pixPayload).toBe(request.pixPayload);
  });

  it("is hidden before hire", async () => {
    const { driver, request } = await createRequestWithOffer(WITH_PIX);

    const received = [await listOffers(driver, request.id), await getRequest(driver, request.id)];

    expect(JSON.stringify(received)).not.toContain(PIX_KEY);
  });

  it("is hidden after completion", async () => {
    const { request } = await createTestJob({ ...WITH_PIX, status: "completed" });

    expect(request.pixPayload).toBeNull();
  });
});
