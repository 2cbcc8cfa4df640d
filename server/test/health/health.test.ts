import { describe, expect, it } from "vitest";
import { runDuringOutage } from "../support/database-faults";
import { anonymous } from "../support/http-client";
import { connectSocket } from "../support/socket-client";
import { databaseUrl } from "../support/test-server";
import { createTestDriver } from "../support/users";
import { CAR } from "../support/vehicles";

describe("with a reachable database", () => {
  it.each(["/health", "/health/live"])("GET %s returns 200", async (path) => {
    expect((await anonymous.get(path)).status).toBe(200);
  });
});

describe("during a database outage", () => {
  it.each([
    ["/health", 503],
    ["/health/live", 200],
  ])("GET %s returns %i", async (path, expectedStatus) => {
    const response = await runDuringOutage(databaseUrl, () => anonymous.get(path));

    expect(response.status).toBe(expectedStatus);
  });

  it("a signed-in user's request gets 503 and not 401", async () => {
    const driver = await createTestDriver();

    const response = await runDuringOutage(databaseUrl, () => driver.get("/me"));

    expect(response).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
  });

  it("a socket is refused with a retryable code", async () => {
    const driver = await createTestDriver();

    const connection = runDuringOutage(databaseUrl, () => connectSocket(driver.token));

    await expect(connection).rejects.toThrow("service_unavailable");
  });
});

describe("after a database outage", () => {
  it("a write succeeds without a restart", async () => {
    const driver = await createTestDriver();

    await runDuringOutage(databaseUrl, () => driver.post("/vehicles", CAR));

    await expect.poll(async () => (await driver.post("/vehicles", CAR)).status).toBe(201);
  });
});
