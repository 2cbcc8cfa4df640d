import { describe, expect, it } from "vitest";
import { SAO_PAULO } from "../support/locations";
import { createTestProfessional } from "../support/professionals";
import {
  createRequestWithOffer,
  createTestJob,
  createTestRequest,
  getRequest,
  listIncomingRequests,
  listOffers,
} from "../support/requests";

describe("going online", () => {
  it("with a position makes the professional matchable at once", async () => {
    const professional = await createTestProfessional({ isOnline: false });

    await professional.put("/me/presence", { isOnline: true, position: SAO_PAULO });

    await createTestRequest();
    expect(await listIncomingRequests(professional)).toHaveLength(1);
  });

  it("without a position leaves it to the first ping", async () => {
    const professional = await createTestProfessional({ isOnline: false });
    await professional.put("/me/presence", { isOnline: true });

    await professional.sendPing(SAO_PAULO);

    expect((await professional.get("/me/presence")).body).toMatchObject({
      isOnline: true,
      position: SAO_PAULO,
    });
  });

  it.each(["pending", "rejected"] as const)("is refused to a %s professional", async (status) => {
    const professional = await createTestProfessional({ status });

    const response = await professional.put("/me/presence", { isOnline: true });

    expect(response).toMatchObject({
      status: 403,
      body: { code: "under_review", message: "Under review" },
    });
  });

  it("is refused without a price", async () => {
    const professional = await createTestProfessional({ isOnline: false, pricedServices: [] });

    const response = await professional.put("/me/presence", { isOnline: true });

    expect(response.body.code).toBe("prices_required");
  });
});

describe("going offline", () => {
  it("closes the open offers", async () => {
    const { driver, professional, request } = await createRequestWithOffer();

    await professional.put("/me/presence", { isOnline: false });

    expect(await listOffers(driver, request.id)).toEqual([]);
  });

  it("discards the position", async () => {
    const professional = await createTestProfessional();

    const response = await professional.put("/me/presence", { isOnline: false });

    expect(response.body).toEqual({ isOnline: false, position: null, lastSeenAt: null });
  });

  it("keeps tracking an active job", async () => {
    const { driver, professional, request } = await createTestJob();
    await professional.put("/me/presence", { isOnline: false });

    await professional.sendPing(SAO_PAULO);

    expect((await getRequest(driver, request.id)).tracking).toMatchObject(SAO_PAULO);
  });
});
