import { anonymous } from "./http-client";
import { server } from "./test-server";

/** Requests a code for `phone` and reads it from the fake SMS. */
export async function requestCode(phone: string) {
  await anonymous.post("/auth/code", { phone }).expect(204);
  return String(server.smsSender.latestTextByPhone.get(phone)?.match(/\d{6}/));
}

export function verifyCode(phone: string, code: string) {
  return anonymous.post("/auth/verify", { phone, code });
}

export async function signInByPhone(phone: string) {
  const response = await verifyCode(phone, await requestCode(phone)).expect(200);
  return response.body;
}

export function getIncorrectCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}
