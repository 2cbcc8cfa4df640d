import { describe, expect, it } from "vitest";
import { hashWithSecret } from "../../src/core/hashing";
import { suspendedPhones } from "../../src/users/tables";
import { requestCode, signInByPhone } from "../support/sign-in";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";

const OLD_PHONE = "+5511998765432";
const NEW_PHONE = "+5521987654321";

async function changePhoneWithCodeSentTo(recipientPhone: string) {
  const driver = await createTestDriver({ phone: OLD_PHONE });
  return driver.put("/me/phone", { phone: NEW_PHONE, code: await requestCode(recipientPhone) });
}

describe("PUT /me/phone", () => {
  it("accepts a code sent to the new number", async () => {
    const response = await changePhoneWithCodeSentTo(NEW_PHONE);

    expect(response).toMatchObject({ status: 200, body: { phone: NEW_PHONE } });
  });

  it("refuses a code sent to the old number", async () => {
    const response = await changePhoneWithCodeSentTo(OLD_PHONE);

    expect(response).toMatchObject({ status: 401, body: { code: "code_expired" } });
  });

  it("frees the old number for a new account", async () => {
    const { body: driver } = await changePhoneWithCodeSentTo(NEW_PHONE);

    const { user } = await signInByPhone(OLD_PHONE);

    expect(user.id).not.toBe(driver.id);
  });

  it("refuses the number of another account", async () => {
    await createTestDriver({ phone: NEW_PHONE });

    const response = await changePhoneWithCodeSentTo(NEW_PHONE);

    expect(response).toMatchObject({ status: 409, body: { code: "phone_in_use" } });
  });

  it("refuses the number of a deleted suspended account", async () => {
    const phoneHash = hashWithSecret(server.context.config.HASH_SECRET, NEW_PHONE);
    await server.context.database.insert(suspendedPhones).values({ phoneHash });

    const response = await changePhoneWithCodeSentTo(NEW_PHONE);

    expect(response.body.code).toBe("phone_in_use");
  });
});
