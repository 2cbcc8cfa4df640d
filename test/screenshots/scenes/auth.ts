import type { Page } from "@playwright/test";
import { DRIVER, NEW_USER } from "@/test/fixtures/users";
import { createErrorReply, NO_RESPONSE } from "@/test/support/fake-api";
import { type Scene, tap } from "../scene";

async function requestCode(page: Page, phone = "11998765432") {
  await page.getByLabel("Celular com DDD").fill(phone);
  await tap(page, "Receber código por SMS");
}

const profileSetup = {
  user: NEW_USER,
  open: { name: "ProfileSetup", params: { role: "driver" } },
} as const;

export const scenes: Scene[] = [
  { name: "auth-sign-in", isMainFlow: true },
  { name: "auth-sign-in-invalid", prepare: (page) => requestCode(page, "1133334444") },
  {
    name: "auth-sign-in-submitting",
    api: { "POST /auth/code": NO_RESPONSE },
    prepare: requestCode,
  },
  { name: "auth-sign-in-offline", device: { isOnline: false }, prepare: requestCode },
  {
    name: "auth-sign-in-expired",
    user: DRIVER,
    api: { "GET /me": createErrorReply("unauthenticated") },
  },
  { name: "auth-code", isMainFlow: true, api: { "POST /auth/code": null }, prepare: requestCode },
  {
    name: "auth-code-incorrect",
    api: { "POST /auth/code": null, "POST /auth/verify": createErrorReply("code_incorrect") },
    async prepare(page) {
      await requestCode(page);
      await page.getByLabel("Código de 6 dígitos").fill("482913");
    },
  },
  { name: "auth-role", isMainFlow: true, user: NEW_USER },
  {
    name: "auth-suspended",
    user: { ...NEW_USER, suspensionReason: "Este número pertencia a uma conta suspensa." },
  },
  { name: "auth-profile", isMainFlow: true, ...profileSetup },
  {
    name: "auth-profile-invalid",
    ...profileSetup,
    prepare: (page) => tap(page, "Criar conta"),
  },
];
