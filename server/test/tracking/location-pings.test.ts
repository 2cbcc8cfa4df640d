import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/core/clock";
import { purgeLocationPingsHandler } from "../../src/tracking/location-pings";
import { locationPings } from "../../src/tracking/tables";
import { SAO_PAULO } from "../support/locations";
import { createTestJob } from "../support/requests";
import { server } from "../support/test-server";

async function completeJobWithTwoPings() {
  const { professional, request } = await createTestJob({ status: "in_service" });
  await professional.sendPing(SAO_PAULO);
  await professional.post(`/jobs/${request.id}/status`, {
    status: "completed",
    paymentMethod: "cash",
  });
}

/** Returns the pings that remain. */
async function runPurgeAfterDays(dayCount: number) {
  await server.advanceClock(dayCount * DAY_MS);
  await purgeLocationPingsHandler.handle(server.context, {});
  return server.context.database.select().from(locationPings);
}

describe("the purge of location pings", () => {
  it("keeps every ping for 30 days", async () => {
    await completeJobWithTwoPings();

    expect(await runPurgeAfterDays(30)).toHaveLength(2);
  });

  it("then keeps only the last ping of a completed job", async () => {
    await completeJobWithTwoPings();

    expect(await runPurgeAfterDays(31)).toMatchObject([{ position: SAO_PAULO }]);
  });

  it("keeps no ping of a cancelled job", async () => {
    const { driver, request } = await createTestJob();
    await driver.post(`/requests/${request.id}/cancel`);

    expect(await runPurgeAfterDays(31)).toEqual([]);
  });
});
