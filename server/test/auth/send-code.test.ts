import { describe, expect, it, vi } from "vitest";
import { verificationCodes } from "../../src/auth/tables";
import { RESEND_DELAY_MS } from "../../src/auth/verification-codes";
import { createLogger } from "../../src/core/logger";
import { anonymous, createHttpClient } from "../support/http-client";
import { startSecondInstance } from "../support/second-instance";
import { requestCode } from "../support/sign-in";
import { server } from "../support/test-server";

const phone = "+5511998765432";

describe("POST /auth/code", () => {
  it.each([
    [undefined, /^Pisca: seu código é \d{6}\./],
    ["en", /^Pisca: your code is \d{6}\./],
  ])("sends a 6-digit code to the E.164 number in locale %s", async (locale, expectedText) => {
    await anonymous.post("/auth/code", { phone: "(11) 99876-5432", locale });

    expect(server.smsSender.latestTextByPhone.get(phone)).toMatch(expectedText);
  });

  it.each(["pt-BR", "en"])("fits the %s text in one UCS-2 message", async (locale) => {
    await anonymous.post("/auth/code", { phone, locale });

    expect(server.smsSender.latestTextByPhone.get(phone)?.length).toBeLessThanOrEqual(70);
  });

  it("stores neither the code nor the phone number in clear text", async () => {
    const code = await requestCode(phone);

    const rows = await server.context.database.select().from(verificationCodes);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|998765432`));
  });

  it("names the cause when the number is a landline", async () => {
    const response = await anonymous.post("/auth/code", { phone: "(11) 3333-4444" });

    expect(response).toMatchObject({
      status: 400,
      body: { fields: { phone: "phone_not_mobile" } },
    });
  });

  it.each([
    [RESEND_DELAY_MS - 1, 429],
    [RESEND_DELAY_MS, 204],
  ])("answers a resend after %i ms with %i", async (delayMs, expectedStatus) => {
    await requestCode(phone);
    await server.advanceClock(delayMs);

    const response = await anonymous.post("/auth/code", { phone });

    expect(response.status).toBe(expectedStatus);
  });

  it("sends one SMS for parallel requests", async () => {
    const send = vi.spyOn(server.smsSender, "send");

    await Promise.all(Array.from({ length: 10 }, () => anonymous.post("/auth/code", { phone })));

    expect(send).toHaveBeenCalledOnce();
  });
});

describe("POST /auth/code when the SMS provider fails once", () => {
  async function createClientOfFailingInstance() {
    const instance = await startSecondInstance({ logger: createLogger("silent") });
    vi.spyOn(instance.smsSender, "send").mockRejectedValueOnce(new Error("Throttled"));
    return createHttpClient(undefined, instance.url);
  }

  it("returns 503", async () => {
    const client = await createClientOfFailingInstance();

    const response = await client.post("/auth/code", { phone });

    expect(response).toMatchObject({ status: 503, body: { code: "sms_unavailable" } });
  });

  it("allows an immediate retry", async () => {
    const client = await createClientOfFailingInstance();
    await client.post("/auth/code", { phone });

    const response = await client.post("/auth/code", { phone });

    expect(response.status).toBe(204);
  });
});
