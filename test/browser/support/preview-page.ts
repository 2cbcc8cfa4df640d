import { type Browser, chromium } from "@playwright/test";
import which from "which";
import type { PreviewOptions } from "@/dev/preview/controls";
import type { Session } from "@/lib/api/generated";
import { SESSION_STORAGE_KEY } from "@/lib/session/storage-key";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function findChromium() {
  return process.env.CHROMIUM_PATH ?? which.sync("chromium");
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}

/** Returns a phone-sized page in its own context, ready to load the preview. */
export async function createPreviewPage(
  browser: Browser,
  options: PreviewOptions,
  session?: Session,
) {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    timezoneId: "America/Sao_Paulo",
    colorScheme: "dark",
  });
  await page.addInitScript(
    (input) => {
      window.previewOptions = input.options;
      if (input.session) sessionStorage.setItem(input.storageKey, JSON.stringify(input.session));
    },
    { options, session, storageKey: SESSION_STORAGE_KEY },
  );
  return page;
}
