import { expect, type Page } from "@playwright/test";
import { tap } from "@/test/screenshots/scene";
import type { ServerProcess } from "@/test/support/server-process";
import { generatePhone } from "@/test/support/server-users";

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).last()).toBeVisible();
}

export async function signUp(page: Page, server: ServerProcess, role: "Driver" | "Professional") {
  const phone = generatePhone();
  await fillFields(page, { "Mobile number": phone });
  await tap(page, "Text me a code");
  await expectText(page, /^SMS: .*\d{6}/);
  await fillFields(page, { "6-digit code": await server.readVerificationCode(phone) });
  await tap(page, role, "radio");
  await tap(page, "Continue");
  await fillFields(page, { "Full name": "Alex Moreira", CPF: "529.982.247-25" });
  await tap(page, "Finish sign-up");
}

export async function completeJob(page: Page) {
  for (const stage of ["En route", "Arrived", "Started", "Completed"]) await tap(page, stage);
  await tap(page, "Cash", "radio");
  await tap(page, "Confirm payment received");
}
