import type { Page } from "@playwright/test";

/** Waits until the button is enabled; a professional's main buttons start locked against a double tap. */
export function waitForButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true, disabled: false }).waitFor();
}
