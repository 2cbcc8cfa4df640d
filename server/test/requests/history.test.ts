import { describe, expect, it } from "vitest";
import { SECOND_MS } from "../../src/core/clock";
import { createTestJob, createTestRequest, DROPOFF } from "../support/requests";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";

/** Creates one cancelled tow to each of `addresses`, a second apart. */
async function createDriverWithTows(addresses: string[]) {
  const driver = await createTestDriver();
  for (const address of addresses) {
    const { request } = await createTestRequest({
      driver,
      input: { dropoff: { ...DROPOFF, address } },
    });
    await driver.post(`/requests/${request.id}/cancel`);
    await server.advanceClock(SECOND_MS);
  }
  return driver;
}

describe("GET /requests", () => {
  it("lists the driver's own ongoing and past requests, newest first", async () => {
    const { driver } = await createTestJob({ status: "completed" });
    await server.advanceClock(SECOND_MS);
    await createTestRequest({ driver });
    await createTestRequest();

    const response = await driver.get("/requests");

    expect(response.body.items).toMatchObject([
      { status: "searching", priceCents: null },
      { status: "completed", priceCents: 23_000 },
    ]);
  });

  it("continues after the cursor", async () => {
    const driver = await createDriverWithTows(["A", "B", "C"]);
    const { nextCursor } = (await driver.get("/requests", { limit: 2 })).body;

    const response = await driver.get("/requests", { limit: 2, cursor: nextCursor });

    expect(response.body).toMatchObject({
      items: [{ dropoff: { address: "A" } }],
      nextCursor: null,
    });
  });
});

describe("GET /jobs", () => {
  it("lists ended jobs and not the active one", async () => {
    const { professional, request } = await createTestJob({ status: "completed" });
    await createTestJob({ professional });

    const response = await professional.get("/jobs");

    expect(response.body.items).toMatchObject([{ id: request.id, payment: { method: "cash" } }]);
  });
});

describe("GET /me/recent-dropoffs", () => {
  it("lists the five latest addresses, each once", async () => {
    const driver = await createDriverWithTows(["A", "B", "C", "D", "E", "F", "D"]);

    const response = await driver.get("/me/recent-dropoffs");

    expect(response.body.items).toMatchObject(
      ["D", "F", "E", "C", "B"].map((address) => ({ address })),
    );
  });
});
