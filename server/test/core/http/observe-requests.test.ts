import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { createHttpClient } from "../../support/http-client";
import { SAO_PAULO } from "../../support/locations";
import { createRecordingLogger } from "../../support/recording-logger";
import { startSecondInstance } from "../../support/second-instance";
import { server } from "../../support/test-server";
import { createTestDriver } from "../../support/users";

const PHONE = "+5511998765432";
const CPF = "52998224725";

async function startObservedInstance() {
  const { logger, entries } = createRecordingLogger();
  const instance = await startSecondInstance({ logger });
  const { token } = await createTestDriver();
  return { instance, entries, token, client: createHttpClient(token, instance.url) };
}

describe("request log", () => {
  it("has one line with the id that the response carries", async () => {
    const { client, entries } = await startObservedInstance();

    const { headers } = await client.get("/me");

    expect(entries).toMatchObject([
      { requestId: headers["x-request-id"], method: "GET", route: "/me", status: 200 },
    ]);
  });

  it("gives an unexpected error the id of its request", async () => {
    const { instance, client, entries } = await startObservedInstance();
    vi.spyOn(instance.context.rateLimiter, "consume").mockRejectedValue(new Error("Defect"));

    const { headers } = await client.get("/me").expect(500);

    expect(entries[0]).toMatchObject({
      requestId: headers["x-request-id"],
      error: { message: "Defect" },
    });
  });

  it("holds no token, code, phone, CPF or coordinate", async () => {
    const { client, entries, token } = await startObservedInstance();

    await client.post("/auth/verify", { phone: PHONE, code: "987 654" });
    await client.put("/me/profile", { name: "Marina Duarte", cpf: CPF });
    await client.get("/geocoding/reverse", SAO_PAULO);
    await client.get(`/share/${token}`);
    await client.get(`/unknown/${CPF}`);

    expect(entries).toHaveLength(5);
    for (const secret of [token, "987 654", PHONE, CPF, String(SAO_PAULO.lat)]) {
      expect(JSON.stringify(entries)).not.toContain(secret);
    }
  });
});

describe("log of a failed query", () => {
  it.each([
    ["its message", sql`select ${PHONE}::uuid`],
    ["its detail", sql`insert into users (phone, created_at) values (${PHONE}, null)`],
  ])("omits a parameter that PostgreSQL quotes in %s", async (_field, statement) => {
    const { logger, entries } = createRecordingLogger();

    await server.context.database.execute(statement).catch((error) => logger.error({ error }));

    expect(entries).toMatchObject([{ error: { type: "DatabaseError" } }]);
    expect(JSON.stringify(entries)).not.toContain(PHONE);
  });
});

describe("request metrics", () => {
  it("count a request under the template of its route", async () => {
    const { instance, client } = await startObservedInstance();

    await client.delete("/vehicles/1");

    expect(await instance.context.metrics.registry.metrics()).toContain(
      'pisca_http_request_duration_seconds_count{method="DELETE",route="/vehicles/:id",status="400"} 1',
    );
  });
});
