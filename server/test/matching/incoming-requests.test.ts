import { describe, expect, it } from "vitest";
import { SECOND_MS } from "../../src/core/clock";
import { snapToGrid } from "../../src/requests/locations";
import { moveNorthByRoad, SAO_PAULO } from "../support/locations";
import { createTestProfessional } from "../support/professionals";
import { deliverPushMessages, registerPushToken } from "../support/push-tokens";
import {
  createRequestWithOffer,
  createTestJob,
  createTestRequest,
  DROPOFF,
  listIncomingRequests,
  PICKUP,
  sendOffer,
  TOW,
} from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";

describe("an incoming request", () => {
  it("arrives by socket as it is listed by HTTP", async () => {
    const professional = await createTestProfessional();
    const socket = await connectSocket(professional.token);

    await createTestRequest();

    expect([await socket.waitForEvent("request:incoming")]).toEqual(
      await listIncomingRequests(professional),
    );
  });

  it("shows the price with its breakdown, the distance and the ETA", async () => {
    const professional = await createTestProfessional();

    await createTestRequest();

    expect(await listIncomingRequests(professional)).toMatchObject([
      {
        priceCents: 23_000,
        priceBreakdown: { baseFeeCents: 15_000, perKmCents: 400, heavySurchargeCents: 0 },
        route: { distanceKm: 20 },
        distanceKm: 5,
        etaMin: 8,
      },
    ]);
  });

  it("disappears when its countdown ends", async () => {
    const professional = await createTestProfessional();
    await createTestRequest();

    await server.advanceClock(60 * SECOND_MS);

    expect(await listIncomingRequests(professional)).toEqual([]);
  });

  it("has a countdown that ends no later than the search", async () => {
    const { request } = await createTestRequest();
    await server.advanceClock(150 * SECOND_MS);
    const professional = await createTestProfessional();

    await server.advanceClock(15 * SECOND_MS);

    expect(await listIncomingRequests(professional)).toMatchObject([
      { expiresAt: request.searchExpiresAt },
    ]);
  });

  it("stays after the countdown while its offer is open", async () => {
    const { professional, offer } = await createRequestWithOffer();

    await server.advanceClock(179 * SECOND_MS);

    expect(await listIncomingRequests(professional)).toMatchObject([{ offer }]);
  });

  it("is hidden while the professional has a job", async () => {
    const professional = await createTestProfessional();
    await createTestRequest();

    await createTestJob({ professional });

    expect(await listIncomingRequests(professional)).toEqual([]);
  });
});

describe("privacy before hire", () => {
  it("shows the snapped points, their area and a route between them", async () => {
    const professional = await createTestProfessional();

    await createTestRequest();

    expect(await listIncomingRequests(professional)).toMatchObject([
      {
        pickup: { ...snapToGrid(PICKUP), area: expect.stringMatching(/^.+, São Paulo$/) },
        dropoff: snapToGrid(DROPOFF),
        route: { geometry: [snapToGrid(PICKUP), snapToGrid(DROPOFF)] },
      },
    ]);
  });

  it("rounds the distance to the pick-up up to 0.5 km", async () => {
    const professional = await createTestProfessional({
      position: moveNorthByRoad(SAO_PAULO, 5.1),
    });

    await createTestRequest();

    expect(await listIncomingRequests(professional)).toMatchObject([{ distanceKm: 5.5 }]);
  });

  it("reveals nothing personal by HTTP, socket or push", async () => {
    const professional = await createTestProfessional();
    await registerPushToken(professional);
    const socket = await connectSocket(professional.token);
    const { driver, vehicle, request } = await createTestRequest();

    const received = JSON.stringify([
      await socket.waitForEvent("request:incoming"),
      await deliverPushMessages(),
      await sendOffer(professional, request.id),
      await listIncomingRequests(professional),
    ]);

    const privateValues = [
      "Marina",
      driver.phone,
      driver.cpf,
      vehicle.plate,
      TOW.notes,
      ...Object.values(PICKUP),
      ...Object.values(DROPOFF),
    ];
    expect(privateValues.filter((value) => received.includes(String(value)))).toEqual([]);
  });

  it("refuses the job view to a professional who only sent an offer", async () => {
    const { professional, request } = await createRequestWithOffer();

    const response = await professional.get(`/jobs/${request.id}`);

    expect(response.status).toBe(404);
  });
});
