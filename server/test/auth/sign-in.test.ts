import { describe, expect, it } from "vitest";
import {
  CODE_LIFETIME_MS,
  MAX_ATTEMPT_COUNT,
  RESEND_DELAY_MS,
} from "../../src/auth/verification-codes";
import { createHttpClient } from "../support/http-client";
import { getIncorrectCode, requestCode, signInByPhone, verifyCode } from "../support/sign-in";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";

const phone = "+5511998765432";

function verifyInParallel(code: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(phone, code)));
}

describe("POST /auth/verify", () => {
  it("creates a user without a role for a new number", async () => {
    const { user } = await signInByPhone(phone);

    expect(user).toMatchObject({ phone, role: null });
  });

  it("returns a token of the existing user for a known number", async () => {
    const driver = await createTestDriver({ phone });

    const { token } = await signInByPhone(phone);

    expect((await createHttpClient(token).get("/me")).body.id).toBe(driver.id);
  });

  it("refuses an incorrect code with 401 and a message", async () => {
    const code = await requestCode(phone);

    const response = await verifyCode(phone, getIncorrectCode(code));

    expect(response).toMatchObject({
      status: 401,
      body: { code: "code_incorrect", message: expect.any(String) },
    });
  });

  it("refuses the code of another number", async () => {
    const code = await requestCode("+5521987654321");

    const response = await verifyCode(phone, code);

    expect(response.status).toBe(401);
  });

  it.each([
    [CODE_LIFETIME_MS - 1, { status: 200 }],
    [CODE_LIFETIME_MS, { status: 401, body: { code: "code_expired" } }],
  ])("answers a code that is %i ms old with %j", async (ageMs, expected) => {
    const code = await requestCode(phone);
    await server.advanceClock(ageMs);

    const response = await verifyCode(phone, code);

    expect(response).toMatchObject(expected);
  });

  it("refuses a code that was already used", async () => {
    const code = await requestCode(phone);
    await verifyCode(phone, code).expect(200);

    const response = await verifyCode(phone, code);

    expect(response.status).toBe(401);
  });

  it("accepts one of several parallel uses of a code", async () => {
    const code = await requestCode(phone);

    const responses = await verifyInParallel(code, MAX_ATTEMPT_COUNT);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it("refuses a code that a resend replaced", async () => {
    const firstCode = await requestCode(phone);
    await server.advanceClock(RESEND_DELAY_MS);
    await requestCode(phone);

    const response = await verifyCode(phone, firstCode);

    expect(response.status).toBe(401);
  });

  it.each([
    [4, { status: 200 }],
    [5, { status: 401, body: { code: "code_attempts_exceeded" } }],
  ])(
    "answers the correct code after %i failed attempts with %j",
    async (failureCount, expected) => {
      const code = await requestCode(phone);
      await verifyInParallel(getIncorrectCode(code), failureCount);

      const response = await verifyCode(phone, code);

      expect(response).toMatchObject(expected);
    },
  );

  it("compares only five of 40 parallel guesses", async () => {
    const code = await requestCode(phone);

    const responses = await verifyInParallel(getIncorrectCode(code), 40);

    expect(responses.filter(({ body }) => body.code === "code_incorrect")).toHaveLength(5);
  });

  it("gives a resent code new attempts", async () => {
    await verifyInParallel(getIncorrectCode(await requestCode(phone)), MAX_ATTEMPT_COUNT);
    await server.advanceClock(RESEND_DELAY_MS);

    const response = await verifyCode(phone, await requestCode(phone));

    expect(response.status).toBe(200);
  });
});
