import { describe, expect, it } from "vitest";
import { SECOND_MS } from "../../src/core/clock";
import { matchRequest } from "../../src/matching/match-request";
import { getRequest } from "../../src/requests/find-requests";
import { moveNorth, SAO_PAULO } from "../support/locations";
import {
  createTestProfessional,
  createTestProfessionals,
  type ProfessionalOptions,
} from "../support/professionals";
import {
  createTestJob,
  createTestRequest,
  listIncomingRequests,
  listNotifiedFlags,
} from "../support/requests";
import { server } from "../support/test-server";

describe("matching", () => {
  it("measures the 30 km radius in a straight line", async () => {
    const professional = await createTestProfessional({ position: moveNorth(SAO_PAULO, 29.9) });

    await createTestRequest();

    expect(await listIncomingRequests(professional)).toHaveLength(1);
  });

  it.each<[string, ProfessionalOptions]>([
    ["is beyond 30 km", { position: moveNorth(SAO_PAULO, 30.1) }],
    ["is offline", { isOnline: false }],
    ["is not approved", { status: "pending", isOnline: true }],
    ["does not offer the service", { services: ["jump"] }],
    ["does not serve the vehicle class", { classes: ["motorcycle"] }],
    ["has no price for the service", { pricedServices: ["jump"] }],
  ])("skips a professional who %s", async (_, options) => {
    await createTestProfessional(options);

    const { driver, request } = await createTestRequest();

    expect((await driver.get(`/requests/${request.id}/offers`)).body.notifiedCount).toBe(0);
  });

  it("skips a professional with an active job", async () => {
    await createTestJob();

    const { driver, request } = await createTestRequest();

    expect((await driver.get(`/requests/${request.id}/offers`)).body.notifiedCount).toBe(0);
  });

  it("matches a professional again after a completed job", async () => {
    const { professional } = await createTestJob({ status: "completed" });

    await createTestRequest();

    expect(await listIncomingRequests(professional)).toHaveLength(1);
  });

  it.each([
    [60, 1],
    [61, 0],
  ])("gives a professional last seen %i s ago %i requests", async (seconds, expectedCount) => {
    const professional = await createTestProfessional();
    await server.advanceClock(seconds * SECOND_MS);

    await createTestRequest();

    expect(await listIncomingRequests(professional)).toHaveLength(expectedCount);
  });

  it("notifies the nearest 15", async () => {
    const professionals = await createTestProfessionals(17);

    await createTestRequest();

    expect(await listNotifiedFlags(professionals)).toEqual([...Array(15).fill(true), false, false]);
  });
});

describe("matching during a search", () => {
  it("notifies a professional within 15 s of becoming eligible", async () => {
    await createTestRequest();
    await server.advanceClock(71 * SECOND_MS);
    const professional = await createTestProfessional();

    await server.advanceClock(15 * SECOND_MS);

    expect(await listIncomingRequests(professional)).toHaveLength(1);
  });

  it("notifies nobody else once 15 have been", async () => {
    await createTestProfessionals(15);
    await createTestRequest();
    const professional = await createTestProfessional({ position: SAO_PAULO });

    await server.advanceClock(15 * SECOND_MS);

    expect(await listIncomingRequests(professional)).toEqual([]);
  });

  it("does not ask a professional twice in one search", async () => {
    const professional = await createTestProfessional();
    await createTestRequest();
    await server.advanceClock(61 * SECOND_MS);
    await professional.sendPing();

    await server.advanceClock(15 * SECOND_MS);

    expect(await listIncomingRequests(professional)).toEqual([]);
  });

  it("keeps the limit when two instances match at once", async () => {
    const { driver, request } = await createTestRequest();
    await createTestProfessionals(17);
    const row = await getRequest(server.context, request.id);

    await Promise.all([matchRequest(server.context, row), matchRequest(server.context, row)]);

    expect((await driver.get(`/requests/${request.id}/offers`)).body.notifiedCount).toBe(15);
  });
});
