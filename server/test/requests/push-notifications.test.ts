import { describe, expect, it } from "vitest";
import { createTestProfessional } from "../support/professionals";
import { deliverPushMessages, registerPushToken } from "../support/push-tokens";
import { createRequestWithTwoOffers, createTestJob, createTestRequest } from "../support/requests";
import type { TestUser } from "../support/users";

/** Push jobs wait for the clock, so a token registered now receives every message of the test. */
async function listPushKinds(user: TestUser) {
  await registerPushToken(user);
  return (await deliverPushMessages()).map((message) => message.data.kind);
}

describe("push notifications of a request", () => {
  it("tell the driver of the first offer only", async () => {
    const { driver } = await createRequestWithTwoOffers();

    expect(await listPushKinds(driver)).toEqual(["first_offer"]);
  });

  it("tell the driver of each stage", async () => {
    const { driver } = await createTestJob({ status: "completed" });

    expect(await listPushKinds(driver)).toEqual([
      "first_offer",
      ...Array(4).fill("status_changed"),
    ]);
  });

  it("tell the driver that the professional cancelled", async () => {
    const { driver, professional, request } = await createTestJob();

    await professional.post(`/jobs/${request.id}/cancel`);

    expect(await listPushKinds(driver)).toEqual(["first_offer", "status_changed"]);
  });

  it("tell the professional of the request, the hire and the cancellation", async () => {
    const { driver, professional, request } = await createTestJob();

    await driver.post(`/requests/${request.id}/cancel`);

    expect(await listPushKinds(professional)).toEqual(["incoming_request", "hired", "cancelled"]);
  });

  it("tell the professional of an instant quote", async () => {
    const professional = await createTestProfessional({ isInstantQuoteEnabled: true });

    await createTestRequest();

    expect(await listPushKinds(professional)).toEqual(["instant_quote_sent"]);
  });
});
