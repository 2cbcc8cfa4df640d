import { describe, expect, it } from "vitest";
import {
  createRequestWithOffer,
  createTestJob,
  createTestRequest,
  listIncomingRequests,
} from "../support/requests";
import { connectSocket } from "../support/socket-client";

describe("POST /requests/{id}/cancel", () => {
  it("withdraws a search from the professionals", async () => {
    const { driver, professional, request } = await createRequestWithOffer();

    await driver.post(`/requests/${request.id}/cancel`);

    expect(await listIncomingRequests(professional)).toEqual([]);
  });

  it.each(["hired", "en_route"] as const)("cancels at %s, with nothing to pay", async (status) => {
    const { driver, request } = await createTestJob({ status });

    const response = await driver.post(`/requests/${request.id}/cancel`);

    expect(response.body).toMatchObject({
      status: "cancelled",
      cancelledBy: "driver",
      payment: null,
    });
  });

  it.each(["arrived", "in_service", "completed"] as const)("is refused at %s", async (status) => {
    const { driver, request } = await createTestJob({ status });

    const response = await driver.post(`/requests/${request.id}/cancel`);

    expect(response.body.code).toBe("cancellation_not_allowed");
  });

  it("tells the hired professional", async () => {
    const { driver, professional, request } = await createTestJob();
    const socket = await connectSocket(professional.token);

    await driver.post(`/requests/${request.id}/cancel`);

    expect(await socket.waitForEvent("job:cancelled")).toEqual({
      requestId: request.id,
      cancelledBy: "driver",
    });
  });

  it("changes nothing when repeated", async () => {
    const { driver, request } = await createTestRequest();
    const first = await driver.post(`/requests/${request.id}/cancel`);

    const second = await driver.post(`/requests/${request.id}/cancel`);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });
});
