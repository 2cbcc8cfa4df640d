import { describe, expect, it } from "vitest";
import { ENDED_LINK_LIFETIME_MS } from "../../src/sharing/shared-job";
import { anonymous } from "../support/http-client";
import { createTestJob, createTestRequest, PICKUP } from "../support/requests";
import { createSharedJob } from "../support/share-links";
import { findStoredValues } from "../support/stored-values";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";

describe("POST /requests/{id}/share", () => {
  it("returns a link with a 256-bit token", async () => {
    const { pagePath } = await createSharedJob();

    expect(pagePath).toMatch(/^\/share\/[\w-]{43}$/);
  });

  it("does not store the token", async () => {
    const { pagePath } = await createSharedJob();

    expect(await findStoredValues([pagePath.replace("/share/", "")])).toEqual([]);
  });

  it("refuses a request that is still searching", async () => {
    const { driver, request } = await createTestRequest();

    const response = await driver.post(`/requests/${request.id}/share`);

    expect(response.body.code).toBe("job_not_active");
  });

  it("refuses a completed job", async () => {
    const { driver, request } = await createTestJob({ status: "completed" });

    const response = await driver.post(`/requests/${request.id}/share`);

    expect(response.body.code).toBe("job_not_active");
  });
});

describe("an existing share link", () => {
  it.each(["post", "get"] as const)("is returned again by %s", async (method) => {
    const { driver, sharePath, url } = await createSharedJob();

    const response = await driver[method](sharePath);

    expect(response.body).toEqual({ url });
  });

  it.each(["post", "get", "delete"] as const)(
    "answers another driver's %s with 404",
    async (method) => {
      const { sharePath } = await createSharedJob();
      const otherDriver = await createTestDriver();

      const response = await otherDriver[method](sharePath);

      expect(response.status).toBe(404);
    },
  );

  it("is no longer returned once revoked", async () => {
    const { driver, sharePath } = await createSharedJob();

    await driver.delete(sharePath);

    expect((await driver.get(sharePath)).body).toEqual({ url: null });
  });

  it("stays revoked when the driver shares again", async () => {
    const { driver, sharePath, pagePath } = await createSharedJob();
    await driver.delete(sharePath);

    await driver.post(sharePath).expect(201);

    expect((await anonymous.get(pagePath)).status).toBe(404);
  });

  it.each([
    [ENDED_LINK_LIFETIME_MS - 1, 200],
    [ENDED_LINK_LIFETIME_MS, 404],
  ])("answers %i ms after the job ends with %i", async (elapsedMs, expectedStatus) => {
    const { driver, request, pagePath } = await createSharedJob();
    await driver.post(`/requests/${request.id}/cancel`);

    await server.advanceClock(elapsedMs);

    expect((await anonymous.get(pagePath)).status).toBe(expectedStatus);
  });

  it("stops working as soon as the driver deletes the account", async () => {
    const { driver, request, pagePath } = await createSharedJob();
    await driver.post(`/requests/${request.id}/cancel`);

    await driver.delete("/me").expect(204);

    expect((await anonymous.get(pagePath)).status).toBe(404);
  });
});

describe("GET /share/{token}", () => {
  it("keeps the link out of caches, search engines, referrers and frames", async () => {
    const { pagePath } = await createSharedJob();

    const response = await anonymous.get(pagePath);

    expect(response.headers).toMatchObject({
      "cache-control": "no-store",
      "x-robots-tag": "noindex, nofollow",
      "referrer-policy": "no-referrer",
      "content-security-policy": expect.stringContaining("frame-ancestors 'none'"),
    });
  });

  it("contains no phone, CPF, driver name or address", async () => {
    const { driver, professional, pagePath } = await createSharedJob({ status: "en_route" });
    const phoneEndings = [driver, professional].map((user) => user.phone?.slice(-9));
    const privateValues = [
      ...phoneEndings,
      driver.cpf,
      professional.cpf,
      driver.name,
      PICKUP.address,
    ];

    const response = await anonymous.get(pagePath).expect(200);

    expect(privateValues.filter((value) => response.text.includes(String(value)))).toEqual([]);
  });
});
