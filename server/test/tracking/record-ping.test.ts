import { describe, expect, it } from "vitest";
import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from "../../src/core/clock";
import { recordPing } from "../../src/tracking/record-ping";
import { locationPings } from "../../src/tracking/tables";
import { moveNorthByRoad, SAO_PAULO } from "../support/locations";
import { createTestProfessional, type TestProfessional } from "../support/professionals";
import { createRequestWithOffer, createTestJob, getRequest } from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";

const FIRST_POSITION = moveNorthByRoad(SAO_PAULO, 10);
const SECOND_POSITION = moveNorthByRoad(SAO_PAULO, 4);

function getTimeFromNow(offsetMs: number) {
  return addMilliseconds(server.clock.now(), offsetMs);
}

async function getPresence(professional: TestProfessional) {
  return (await professional.get("/me/presence")).body;
}

describe("a ping", () => {
  it("is ignored from an offline professional", async () => {
    const professional = await createTestProfessional();
    await professional.put("/me/presence", { isOnline: false });

    await professional.sendPing();

    expect((await getPresence(professional)).position).toBeNull();
  });

  it("is ignored when older than the latest", async () => {
    const professional = await createTestProfessional();
    await professional.sendPing({ ...SECOND_POSITION, at: getTimeFromNow(-SECOND_MS) });

    await professional.sendPing({ ...FIRST_POSITION, at: getTimeFromNow(-11 * SECOND_MS) });

    expect((await getPresence(professional)).position).toEqual(SECOND_POSITION);
  });

  it("is ignored when a newer one is in the same batch", async () => {
    const professional = await createTestProfessional();

    await Promise.all([
      recordPing(server.context, professional.id, SECOND_POSITION),
      recordPing(server.context, professional.id, {
        ...FIRST_POSITION,
        at: getTimeFromNow(-SECOND_MS).toISOString(),
      }),
    ]);

    expect((await getPresence(professional)).position).toEqual(SECOND_POSITION);
  });

  it("dated in the future does not block a later one", async () => {
    const professional = await createTestProfessional();
    await professional.sendPing({ ...FIRST_POSITION, at: getTimeFromNow(DAY_MS) });
    await server.advanceClock(10 * SECOND_MS);

    await professional.sendPing({ ...SECOND_POSITION, at: getTimeFromNow(-SECOND_MS) });

    expect((await getPresence(professional)).position).toEqual(SECOND_POSITION);
  });

  it("from a slow device clock counts as seen now", async () => {
    const professional = await createTestProfessional();
    await server.advanceClock(HOUR_MS);

    await professional.sendPing({ ...FIRST_POSITION, at: getTimeFromNow(-DAY_MS) });

    expect((await getPresence(professional)).lastSeenAt).toBe(server.clock.now().toISOString());
  });

  it.each(["0000-01-01T00:00:00Z", "yesterday"])("dated %s is rejected", async (at) => {
    const professional = await createTestProfessional();

    const response = await professional.post("/me/pings", { ...FIRST_POSITION, at });

    expect(response.body.fields).toEqual({ at: "invalid" });
  });

  it("is not stored before hire", async () => {
    const { professional } = await createRequestWithOffer();

    await professional.sendPing();

    expect(await server.context.database.$count(locationPings)).toBe(0);
  });

  it.each([
    ["hired", 1],
    ["in_service", 1],
    ["completed", 0],
  ] as const)("at %s adds %i rows to the track", async (status, expectedCount) => {
    const { professional } = await createTestJob({ status });
    const initialCount = await server.context.database.$count(locationPings);

    await professional.sendPing();

    expect(await server.context.database.$count(locationPings)).toBe(initialCount + expectedCount);
  });
});

describe("tracking", () => {
  it("starts from the position at the hire", async () => {
    const { professional, request } = await createTestJob();

    expect(request.tracking).toMatchObject({ ...professional.position, etaMin: 8 });
  });

  it("relays pro:ping to the driver with a recomputed ETA", async () => {
    const { driver, professional, request } = await createTestJob({ status: "en_route" });
    const driverSocket = await connectSocket(driver.token);
    const professionalSocket = await connectSocket(professional.token);

    await professionalSocket.emit("pro:ping", SECOND_POSITION);

    expect(await driverSocket.waitForEvent("pro:location")).toMatchObject({
      requestId: request.id,
      ...SECOND_POSITION,
      etaMin: 6,
    });
  });

  it("relays each ping of a batch to its own driver", async () => {
    const otherJob = await createTestJob();
    const { driver, professional } = await createTestJob();
    const socket = await connectSocket(driver.token);

    await Promise.all([
      recordPing(server.context, otherJob.professional.id, FIRST_POSITION),
      recordPing(server.context, professional.id, SECOND_POSITION),
    ]);

    expect(await socket.waitForEvent("pro:location")).toMatchObject(SECOND_POSITION);
  });

  it("never changes the price", async () => {
    const { driver, professional, request } = await createTestJob();

    await professional.sendPing(FIRST_POSITION);

    expect(await getRequest(driver, request.id)).toMatchObject({
      priceCents: 23_000,
      tracking: { etaMin: 15 },
    });
  });

  it.each([
    ["tow", "arrived", { etaMin: null, route: null }],
    ["tow", "in_service", { route: { distanceKm: 25 } }],
    ["jump", "in_service", { etaMin: null, route: null }],
    ["tow", "completed", null],
  ] as const)("of a %s at %s is %j", async (service, status, expected) => {
    const { request } = await createTestJob({ status, input: { service } });

    expect(request).toMatchObject({ tracking: expected });
  });
});
