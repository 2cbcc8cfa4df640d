import { describe, expect, it } from "vitest";
import { RESEND_DELAY_MS } from "../../../src/auth/verification-codes";
import { createHttpClient } from "../../support/http-client";
import { startSecondInstance } from "../../support/second-instance";
import { requestCode, verifyCode } from "../../support/sign-in";
import { connectSocket } from "../../support/socket-client";
import type { TestServer } from "../../support/start-test-server";
import { createTestDriver, createTestUser, generatePhone } from "../../support/users";

const PHONE = "+5511998765432";

function startLimitedInstance(environment: NodeJS.ProcessEnv) {
  return startSecondInstance({ environment });
}

function postCode(instance: TestServer, phone = generatePhone()) {
  return createHttpClient(undefined, instance.url).post("/auth/code", { phone });
}

describe("limit on codes by phone", () => {
  it("counts the codes that another instance sent", async () => {
    const instance = await startLimitedInstance({ MAX_CODES_PER_PHONE_PER_HOUR: "1" });
    await requestCode(PHONE);
    await instance.advanceClock(RESEND_DELAY_MS);

    const response = await postCode(instance, "(11) 99876-5432");

    expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
  });

  it("leaves the last code valid", async () => {
    const instance = await startLimitedInstance({ MAX_CODES_PER_PHONE_PER_HOUR: "1" });
    const code = await requestCode(PHONE);
    await instance.advanceClock(RESEND_DELAY_MS);

    await postCode(instance, PHONE).expect(429);

    expect((await verifyCode(PHONE, code)).status).toBe(200);
  });

  it("does not count a resend that came too soon", async () => {
    const instance = await startLimitedInstance({ MAX_CODES_PER_PHONE_PER_HOUR: "2" });
    await postCode(instance, PHONE).expect(204);
    await postCode(instance, PHONE).expect(429);
    await instance.advanceClock(RESEND_DELAY_MS);

    const response = await postCode(instance, PHONE);

    expect(response.status).toBe(204);
  });
});

describe("limit on codes by IP", () => {
  it("counts the codes that another instance sent", async () => {
    const instance = await startLimitedInstance({ MAX_CODES_PER_IP_PER_HOUR: "1" });
    await requestCode(PHONE);

    const response = await postCode(instance);

    expect(response.status).toBe(429);
  });

  it.each([
    ["ignores X-Forwarded-For by default", "0", "203.0.113.1", "203.0.113.2", 429],
    ["separates the clients of a trusted proxy", "1", "203.0.113.1", "203.0.113.2", 204],
    ["ignores an entry that the client added", "1", "203.0.113.1", "203.0.113.2, 203.0.113.1", 429],
    ["joins the addresses of one IPv6 /64", "1", "2001:db8::1", "2001:db8::1:2", 429],
    ["separates two IPv6 /64 networks", "1", "2001:db8::1", "2001:db8:0:1::1", 204],
    ["separates two IPv4-mapped addresses", "1", "::ffff:203.0.113.1", "::ffff:203.0.113.2", 204],
    ["accepts an entry that is no address", "1", "203.0.113.1", "fe80::1%a.b", 204],
  ])("%s", async (_title, proxyCount, firstHeader, secondHeader, expectedStatus) => {
    const instance = await startLimitedInstance({
      MAX_CODES_PER_IP_PER_HOUR: "1",
      TRUSTED_PROXY_COUNT: proxyCount,
    });
    await postCode(instance).set("X-Forwarded-For", firstHeader);

    const response = await postCode(instance).set("X-Forwarded-For", secondHeader);

    expect(response.status).toBe(expectedStatus);
  });
});

describe("limits on requests", () => {
  async function exhaustLimit(variableName: string) {
    const { url } = await startLimitedInstance({ [variableName]: "1" });
    const { token } = await createTestDriver();
    await createHttpClient(token, url).get("/me").expect(200);
    return { url, token };
  }

  describe.each(["MAX_REQUESTS_PER_USER_PER_MINUTE", "MAX_REQUESTS_PER_IP_PER_MINUTE"])(
    "past %s",
    (variableName) => {
      it("a request gets 429 with Retry-After", async () => {
        const { url, token } = await exhaustLimit(variableName);

        const response = await createHttpClient(token, url).get("/me");

        expect(response).toMatchObject({
          status: 429,
          headers: { "retry-after": expect.stringMatching(/^\d+$/) },
        });
      });

      it("a socket is refused", async () => {
        const { url, token } = await exhaustLimit(variableName);

        await expect(connectSocket(token, url)).rejects.toThrow("rate_limited");
      });
    },
  );

  it("counts each user of one address separately", async () => {
    const { url } = await exhaustLimit("MAX_REQUESTS_PER_USER_PER_MINUTE");
    const { token } = await createTestDriver();

    const response = await createHttpClient(token, url).get("/me");

    expect(response.status).toBe(200);
  });
});

describe("limit on socket messages", () => {
  it("acknowledges a message past the limit with rate_limited", async () => {
    const { url } = await startLimitedInstance({ MAX_SOCKET_MESSAGES_PER_USER_PER_MINUTE: "1" });
    const client = await connectSocket((await createTestUser()).token, url);
    await client.emit("pro:ping", {});

    const acknowledgement = await client.emit("pro:ping", {});

    expect(acknowledgement.error.code).toBe("rate_limited");
  });
});
