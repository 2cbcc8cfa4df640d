import { describe, expect, it } from "vitest";
import { SECOND_MS } from "../../src/core/clock";
import { SEARCH_TIMEOUT_MS } from "../../src/matching/search";
import { priceRules } from "../../src/professionals/tables";
import { moveNorth, SAO_PAULO } from "../support/locations";
import {
  createTestProfessional,
  createTestProfessionals,
  type TestProfessional,
} from "../support/professionals";
import {
  createRequestWithOffer,
  createTestRequest,
  listIncomingRequests,
  listNotifiedFlags,
} from "../support/requests";
import { server } from "../support/test-server";

type CreatedRequest = Awaited<ReturnType<typeof createTestRequest>>;

/** Lets the search expire while `professionals` stay online. */
async function expireSearch(...professionals: TestProfessional[]) {
  await server.advanceClock(SEARCH_TIMEOUT_MS);
  await Promise.all(professionals.map((professional) => professional.sendPing()));
}

function postRetry({ driver, request }: CreatedRequest, radiusKm = 30) {
  return driver.post(`/requests/${request.id}/retry`, { radiusKm });
}

describe("POST /requests/{id}/retry", () => {
  it("searches for 3 more minutes with the same details", async () => {
    const created = await createTestRequest();
    await expireSearch();

    const response = await postRetry(created);

    const { pickup, dropoff, vehicle, notes } = created.request;
    expect(response.body).toMatchObject({
      status: "searching",
      searchExpiresAt: "2050-03-16T15:06:00.000Z",
      pickup,
      dropoff,
      vehicle,
      notes,
    });
  });

  it("reaches a professional within the wider radius", async () => {
    const professional = await createTestProfessional({ position: moveNorth(SAO_PAULO, 59) });
    const created = await createTestRequest();
    await expireSearch(professional);

    await postRetry(created, 60);

    expect(await listIncomingRequests(professional)).toHaveLength(1);
  });

  it("widens to 60 km, then to 100 km, and no further", async () => {
    const created = await createTestRequest();
    await expireSearch();
    const widened = (await postRetry(created, created.request.nextSearchRadiusKm)).body;
    await expireSearch();

    const widest = (await postRetry(created, widened.nextSearchRadiusKm)).body;

    expect([widened.searchRadiusKm, widest.searchRadiusKm, widest.nextSearchRadiusKm]).toEqual([
      60,
      100,
      null,
    ]);
  });

  it.each([100, 45, -30])("refuses a radius of %i km after 30 km", async (radiusKm) => {
    const created = await createTestRequest();
    await expireSearch();

    expect((await postRetry(created, radiusKm)).body.fields).toEqual({ radiusKm: "invalid" });
  });

  it("changes nothing when repeated", async () => {
    const created = await createTestRequest();
    await expireSearch();
    const first = await postRetry(created, 60);
    await server.advanceClock(20 * SECOND_MS);

    expect(await postRetry(created, 60)).toMatchObject({ status: 200, body: first.body });
  });

  it("notifies 15 again, those not asked before first", async () => {
    const professionals = await createTestProfessionals(17);
    const created = await createTestRequest();
    await expireSearch(...professionals);

    await postRetry(created);

    expect(await listNotifiedFlags(professionals)).toEqual([
      ...Array(13).fill(true),
      false,
      false,
      true,
      true,
    ]);
  });

  it("asks the sender of an expired offer again, at their current price", async () => {
    const created = await createRequestWithOffer();
    await expireSearch(created.professional);
    await server.context.database.update(priceRules).set({ baseFeeCents: 20_000 });

    await postRetry(created);

    expect(await listIncomingRequests(created.professional)).toMatchObject([
      { offer: null, priceCents: 28_000 },
    ]);
  });

  it("does not ask a professional who declined", async () => {
    const professional = await createTestProfessional();
    const created = await createTestRequest();
    await professional.post(`/incoming-requests/${created.request.id}/decline`);
    await expireSearch(professional);

    await postRetry(created);

    expect(await listIncomingRequests(professional)).toEqual([]);
  });

  it("is refused while the driver has another active request", async () => {
    const created = await createTestRequest();
    await expireSearch();
    await createTestRequest({ driver: created.driver });

    expect((await postRetry(created)).body.code).toBe("active_request_exists");
  });

  it("is refused once the city is no longer covered", async () => {
    const created = await createTestRequest();
    await expireSearch();
    await server.pool.query("update coverage_areas set is_active = false where city = 'São Paulo'");

    expect((await postRetry(created)).body.code).toBe("not_covered");
  });

  it("is refused for a cancelled request", async () => {
    const created = await createTestRequest();
    await created.driver.post(`/requests/${created.request.id}/cancel`);

    expect((await postRetry(created)).body.code).toBe("invalid_transition");
  });
});
