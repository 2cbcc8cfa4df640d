import { type Page, test as base } from "@playwright/test";
import type { DeviceState } from "@/dev/fakes/fake-device";
import { type ServerProcess, startServerProcess } from "@/test/support/server-process";
import { getSession, type ServerUser } from "@/test/support/server-users";
import { createPreviewPage, findChromium } from "./preview-page";
import { startPreview } from "./preview-server";

const EXPORT_TIMEOUT_MS = 900_000;

interface Fixtures {
  /** Opens the app in a browser context of its own, as one more phone. */
  openPhone(user?: ServerUser, device?: Partial<DeviceState>): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: ServerProcess; previewUrl: string }>({
  launchOptions: { executablePath: findChromium() },
  actionTimeout: 30_000,
  previewUrl: [
    async ({}, provide) => {
      const preview = await startPreview();
      await provide(preview.url);
      preview.stop();
    },
    { scope: "worker", timeout: EXPORT_TIMEOUT_MS },
  ],
  server: [
    async ({}, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  async openPhone({ browser, server, previewUrl }, provide) {
    await server.reset();
    await provide(async (user, device) => {
      const page = await createPreviewPage(
        browser,
        { apiUrl: server.url, device },
        user && (await getSession(user)),
      );
      await page.goto(previewUrl);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
  },
});
