import { describe, expect, it } from "vitest";
import { createApprovedApplicant, getOwnProfile } from "../support/applications";
import { createRequestWithOffer, createTestJob, getRequest, listOffers } from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { createTestDriver, createTestReviewer, type TestUser } from "../support/users";

async function postUserAction(user: TestUser, action: "suspend" | "reinstate", reason: string) {
  const reviewer = await createTestReviewer();
  return (await reviewer.post(`/review/users/${user.id}/${action}`, { reason }).expect(200)).body;
}

const suspendUser = (user: TestUser) => postUserAction(user, "suspend", "Pedidos falsos");
const reinstateUser = (user: TestUser) => postUserAction(user, "reinstate", "Recurso aceito");

describe("POST /review/users/{id}/suspend", () => {
  it("blocks the user's existing session at once", async () => {
    const driver = await createTestDriver();

    await suspendUser(driver);

    expect((await driver.get("/vehicles")).body.code).toBe("account_suspended");
  });

  it("tells the user's open socket", async () => {
    const driver = await createTestDriver();
    const socket = await connectSocket(driver.token);

    await suspendUser(driver);

    expect(await socket.waitForEvent("account:changed")).toEqual({ userId: driver.id });
  });

  it("closes a professional's open offer", async () => {
    const { driver, professional, request } = await createRequestWithOffer();

    await suspendUser(professional);

    expect(await listOffers(driver, request.id)).toEqual([]);
  });

  it("cancels a driver's request before arrival as if the driver had", async () => {
    const { driver } = await createTestJob({ status: "en_route" });

    const detail = await suspendUser(driver);

    expect(detail.pastJobs).toMatchObject([{ status: "cancelled", cancelledBy: "driver" }]);
  });

  it.each([
    ["en_route", "searching"],
    ["arrived", "arrived"],
  ] as const)("leaves a professional's job at %s in status %s", async (status, expectedStatus) => {
    const { driver, professional, request } = await createTestJob({ status });

    await suspendUser(professional);

    expect((await getRequest(driver, request.id)).status).toBe(expectedStatus);
  });

  it("lets a professional complete a job that is in service", async () => {
    const { professional, request } = await createTestJob({ status: "in_service" });
    await suspendUser(professional);

    const response = await professional.post(`/jobs/${request.id}/status`, {
      status: "completed",
      paymentMethod: "cash",
    });

    expect(response.body.status).toBe("completed");
  });

  it("records one action when repeated", async () => {
    const driver = await createTestDriver();
    await suspendUser(driver);

    const detail = await suspendUser(driver);

    expect(detail.actions).toMatchObject([{ kind: "user_suspended", reason: "Pedidos falsos" }]);
  });

  it("refuses the reviewer's own account", async () => {
    const reviewer = await createTestReviewer();

    const response = await reviewer.post(`/review/users/${reviewer.id}/suspend`, {
      reason: "Teste",
    });

    expect(response.status).toBe(403);
  });
});

describe("POST /review/users/{id}/reinstate", () => {
  it("restores the status that the professional had", async () => {
    const professional = await createApprovedApplicant();
    await suspendUser(professional);

    await reinstateUser(professional);

    expect((await getOwnProfile(professional)).status).toBe("approved");
  });

  it("records the action with its reason", async () => {
    const driver = await createTestDriver({ suspensionReason: "Pedidos falsos" });

    const detail = await reinstateUser(driver);

    expect(detail.actions).toMatchObject([{ kind: "user_reinstated", reason: "Recurso aceito" }]);
  });

  it("records nothing for a user who is not suspended", async () => {
    const detail = await reinstateUser(await createTestDriver());

    expect(detail.actions).toEqual([]);
  });
});
