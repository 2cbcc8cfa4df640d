import { eq } from "drizzle-orm";
import { Router } from "express";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { TEST_PHONES } from "../../dev/seed/people";
import { seedDatabase } from "../../dev/seed/seed-database";
import { startSimulator } from "../../dev/simulator/start-simulator";
import { createSmsRouter } from "../../dev/sms-router";
import { createSession } from "../../src/auth/sessions";
import { getSingleRow } from "../../src/core/database/client";
import { users } from "../../src/users/tables";
import { createHttpClient } from "../support/http-client";
import { SAO_PAULO } from "../support/locations";
import { createTestRequest, getRequest, listOffers } from "../support/requests";
import { startTestServer } from "../support/start-test-server";
import { databaseUrl, server } from "../support/test-server";

const POLL_OPTIONS = { timeout: 30_000, interval: 50 };

beforeEach(async () => {
  await seedDatabase(server.context);
  const developmentRouter = Router();
  const developmentServer = await startTestServer(databaseUrl, [developmentRouter]);
  developmentRouter.use(createSmsRouter(developmentServer.smsSender));

  const controller = new AbortController();
  await startSimulator({
    serverUrl: developmentServer.url,
    tickMs: 10,
    signal: controller.signal,
    reportError: console.error,
  });
  return async () => {
    controller.abort();
    await developmentServer.stop();
  };
});

describe("the simulator", () => {
  it("answers a request with at least three offers", async () => {
    const { driver, request } = await createTestRequest();

    const countOffers = async () => (await listOffers(driver, request.id)).length;

    await expect.poll(countOffers, POLL_OPTIONS).toBeGreaterThanOrEqual(3);
  });

  it("completes the job of a hired professional", async () => {
    const { driver, request } = await createTestRequest();
    const offer = await vi.waitUntil(
      async () => (await listOffers(driver, request.id))[0],
      POLL_OPTIONS,
    );

    await driver.post(`/requests/${request.id}/hire`, { offerId: offer.id });

    await expect
      .poll(() => getRequest(driver, request.id), POLL_OPTIONS)
      .toMatchObject({ status: "completed" });
  });

  it("hires the test professional who goes online and accepts its request", async () => {
    const user = getSingleRow(
      await server.context.database
        .select()
        .from(users)
        .where(eq(users.phone, TEST_PHONES.professional)),
    );
    const professional = createHttpClient(await createSession(server.context, user.id));
    await professional.put("/me/presence", { isOnline: true, position: SAO_PAULO });
    const { requestId } = await vi.waitUntil(
      async () => (await professional.get("/incoming-requests")).body.items[0],
      POLL_OPTIONS,
    );

    await professional.post(`/incoming-requests/${requestId}/accept`);

    await expect
      .poll(async () => (await professional.get("/me/active-job")).body.job?.id, POLL_OPTIONS)
      .toBe(requestId);
  });
});
