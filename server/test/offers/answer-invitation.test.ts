import { describe, expect, it } from "vitest";
import { SECOND_MS } from "../../src/core/clock";
import { priceRules } from "../../src/professionals/tables";
import { createTestProfessional } from "../support/professionals";
import {
  createRequestWithOffer,
  createTestJob,
  createTestRequest,
  listIncomingRequests,
  listOffers,
  sendOffer,
} from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";

async function createInvitation() {
  const professional = await createTestProfessional();
  const { driver, request } = await createTestRequest();
  return {
    professional,
    driver,
    request,
    postAccept: () => professional.post(`/incoming-requests/${request.id}/accept`),
    postDecline: () => professional.post(`/incoming-requests/${request.id}/decline`),
  };
}

describe("POST /incoming-requests/{id}/accept", () => {
  it("gives the driver the price, ETA, payment methods and company", async () => {
    const { driver, request, postAccept } = await createInvitation();

    await postAccept();

    expect(await listOffers(driver, request.id)).toMatchObject([
      {
        priceCents: 23_000,
        etaMin: 8,
        acceptsCard: true,
        acceptsPix: false,
        professional: { legalName: "Guincho Bandeirante", truckType: "flatbed", ratingCount: 0 },
      },
    ]);
  });

  it("sends the offer to the driver's socket", async () => {
    const { driver, request, postAccept } = await createInvitation();
    const socket = await connectSocket(driver.token);

    await postAccept();

    expect([await socket.waitForEvent("offer:new")]).toEqual(await listOffers(driver, request.id));
  });

  it("offers the price fixed at notification", async () => {
    const { postAccept } = await createInvitation();
    await server.context.database.update(priceRules).set({ baseFeeCents: 99_900 });

    const response = await postAccept();

    expect(response.body.priceCents).toBe(23_000);
  });

  it("creates one offer for concurrent repetitions", async () => {
    const { postAccept } = await createInvitation();

    const [first, second] = await Promise.all([postAccept(), postAccept()]);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  it("returns the offer when repeated after the countdown", async () => {
    const { professional, request, offer } = await createRequestWithOffer();
    await server.advanceClock(90 * SECOND_MS);

    expect(await sendOffer(professional, request.id)).toEqual(offer);
  });

  it.each<[string, (invitation: Awaited<ReturnType<typeof createInvitation>>) => Promise<unknown>]>(
    [
      ["the countdown ended", () => server.advanceClock(60 * SECOND_MS)],
      ["the professional declined", ({ postDecline }) => postDecline()],
      [
        "the professional went offline",
        ({ professional }) => professional.put("/me/presence", { isOnline: false }),
      ],
      [
        "the professional was hired elsewhere",
        ({ professional }) => createTestJob({ professional }),
      ],
      [
        "the driver cancelled",
        ({ driver, request }) => driver.post(`/requests/${request.id}/cancel`),
      ],
    ],
  )("is refused after %s", async (_, changeState) => {
    const invitation = await createInvitation();
    await changeState(invitation);

    const response = await invitation.postAccept();

    expect(response).toMatchObject({ status: 409, body: { code: "invitation_closed" } });
  });

  it("returns 404 to a professional who was not notified", async () => {
    const { request } = await createTestRequest();
    const professional = await createTestProfessional();

    const response = await professional.post(`/incoming-requests/${request.id}/accept`);

    expect(response.status).toBe(404);
  });
});

describe("POST /incoming-requests/{id}/decline", () => {
  it("hides the request", async () => {
    const { professional, postDecline } = await createInvitation();

    await postDecline();

    expect(await listIncomingRequests(professional)).toEqual([]);
  });

  it("counts as an answer", async () => {
    await createTestProfessional();
    const { driver, request, postDecline } = await createInvitation();

    await postDecline();

    const response = await driver.get(`/requests/${request.id}/offers`);
    expect(response.body).toMatchObject({ notifiedCount: 2, answeredCount: 1 });
  });

  it("tells the driver that a withdrawn offer closed", async () => {
    const { driver, professional, request, offer } = await createRequestWithOffer();
    const socket = await connectSocket(driver.token);

    await professional.post(`/incoming-requests/${request.id}/decline`);

    expect(await socket.waitForEvent("offer:closed")).toEqual({
      requestId: request.id,
      offerId: offer.id,
    });
  });

  it("cannot withdraw a hired offer", async () => {
    const { professional, request } = await createTestJob();

    const response = await professional.post(`/incoming-requests/${request.id}/decline`);

    expect(response.status).toBe(409);
  });
});
