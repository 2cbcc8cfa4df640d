import { describe, expect, it } from "vitest";
import { SECOND_MS } from "../../src/core/clock";
import { SEARCH_TIMEOUT_MS } from "../../src/matching/search";
import {
  createRequestWithOffer,
  createTestJob,
  createTestRequest,
  getRequest,
  listOffers,
} from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";

describe("search expiry", () => {
  it.each([
    [179, "searching"],
    [180, "expired"],
  ])("after %i s the request is %s", async (seconds, expectedStatus) => {
    const { driver, request } = await createTestRequest();

    await server.advanceClock(seconds * SECOND_MS);

    expect((await getRequest(driver, request.id)).status).toBe(expectedStatus);
  });

  it("closes the open offers", async () => {
    const { driver, request } = await createRequestWithOffer();

    await server.advanceClock(SEARCH_TIMEOUT_MS);

    expect(await listOffers(driver, request.id)).toEqual([]);
  });

  it("tells the driver", async () => {
    const { driver, request } = await createTestRequest();
    const socket = await connectSocket(driver.token);

    await server.advanceClock(SEARCH_TIMEOUT_MS);

    expect(await socket.waitForEvent("request:status")).toEqual({
      requestId: request.id,
      status: "expired",
      version: 2,
    });
  });

  it("leaves a hired request alone", async () => {
    const { driver, request } = await createTestJob();

    await server.advanceClock(2 * SEARCH_TIMEOUT_MS);

    expect((await getRequest(driver, request.id)).status).toBe("hired");
  });

  it("ends the search within 15 s when the job of its deadline is lost", async () => {
    const { driver, request } = await createTestRequest();
    await server.pool.query(
      "select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where run_at <= $1))",
      [request.searchExpiresAt],
    );

    await server.advanceClock(SEARCH_TIMEOUT_MS + 15 * SECOND_MS);

    expect((await getRequest(driver, request.id)).status).toBe("expired");
  });
});
