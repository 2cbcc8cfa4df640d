import type { Page } from "@playwright/test";
import type { AppSetup } from "@/test/support/app-setup";

/** One screen in one state. The app is in Portuguese while `prepare` runs. */
export interface Scene extends AppSetup {
  name: string;
  /** Also captured at 320 × 568, in English and at 200% font size. */
  isMainFlow?: boolean;
  prepare?(page: Page): Promise<unknown>;
}

export function tap(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page["getByRole"]>[0] = "button",
) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function goOffline(page: Page) {
  return page.evaluate(() => window.preview.device.state.setState({ isOnline: false }));
}
