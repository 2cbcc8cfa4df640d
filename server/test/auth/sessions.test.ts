import { describe, expect, it } from "vitest";
import { purgeExpiredCredentialsHandler } from "../../src/auth/jobs";
import { createSession, SESSION_LIFETIME_MS } from "../../src/auth/sessions";
import { sessions, verificationCodes } from "../../src/auth/tables";
import { CODE_LIFETIME_MS } from "../../src/auth/verification-codes";
import { createHttpClient } from "../support/http-client";
import { requestCode } from "../support/sign-in";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";
import { createTestDriver, generatePhone } from "../support/users";

async function runPurgeAfter(delayMs: number) {
  await server.advanceClock(delayMs);
  await purgeExpiredCredentialsHandler.handle(server.context, {});
}

describe("session", () => {
  it("does not store its token in clear text", async () => {
    const driver = await createTestDriver();

    const rows = await server.context.database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(driver.token);
  });

  it.each([
    [SESSION_LIFETIME_MS - 1, 200],
    [SESSION_LIFETIME_MS, 401],
  ])("answers a request after %i ms without use with %i", async (idleMs, expectedStatus) => {
    const driver = await createTestDriver();
    await server.advanceClock(idleMs);

    const response = await driver.get("/me");

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ["a request", (token: string) => createHttpClient(token).get("/me")],
    ["a socket connection", connectSocket],
  ])("is extended by %s in its last millisecond", async (_description, useToken) => {
    const driver = await createTestDriver();
    await server.advanceClock(SESSION_LIFETIME_MS - 1);

    await useToken(driver.token);
    await runPurgeAfter(SESSION_LIFETIME_MS - 1);

    expect((await driver.get("/me")).status).toBe(200);
  });

  it("cannot connect a socket once expired", async () => {
    const driver = await createTestDriver();

    await server.advanceClock(SESSION_LIFETIME_MS);

    await expect(connectSocket(driver.token)).rejects.toThrow("unauthenticated");
  });

  it("loses its open socket once expired", async () => {
    const { socket } = await connectSocket((await createTestDriver()).token);

    await runPurgeAfter(SESSION_LIFETIME_MS);

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe("DELETE /auth/session", () => {
  it("revokes the token", async () => {
    const driver = await createTestDriver();

    await driver.delete("/auth/session");

    expect((await driver.get("/me")).status).toBe(401);
  });

  it("keeps the user's other devices signed in", async () => {
    const driver = await createTestDriver();
    const otherDevice = createHttpClient(await createSession(server.context, driver.id));

    await driver.delete("/auth/session");

    expect((await otherDevice.get("/me")).status).toBe(200);
  });

  it("disconnects the session's socket", async () => {
    const driver = await createTestDriver();
    const { socket } = await connectSocket(driver.token);

    await driver.delete("/auth/session");

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe("purge of expired credentials", () => {
  it.each([
    [SESSION_LIFETIME_MS - 1, 1],
    [SESSION_LIFETIME_MS, 0],
  ])("after %i ms leaves %i sessions", async (delayMs, expectedCount) => {
    await createTestDriver();

    await runPurgeAfter(delayMs);

    expect(await server.context.database.$count(sessions)).toBe(expectedCount);
  });

  it.each([
    [CODE_LIFETIME_MS - 1, 1],
    [CODE_LIFETIME_MS, 0],
  ])("after %i ms leaves %i codes", async (delayMs, expectedCount) => {
    await requestCode(generatePhone());

    await runPurgeAfter(delayMs);

    expect(await server.context.database.$count(verificationCodes)).toBe(expectedCount);
  });
});
