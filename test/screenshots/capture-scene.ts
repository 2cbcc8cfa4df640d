import { join } from "node:path";
import type { Browser, Page, Route } from "@playwright/test";
import { createPreviewPage, PHONE_VIEWPORT } from "@/test/browser/support/preview-page";
import { GEOGRAPHY } from "@/test/fixtures/geography";
import { START_TIME } from "@/test/fixtures/time";
import { createFakeApi } from "@/test/support/app-setup";
import type { FakeApi } from "@/test/support/fake-api";
import type { Scene } from "./scene";

const STUBBED_API_URL = "http://api.test";
const ANIMATION_DURATION_MS = 450;
const PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 44, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  /** A development server whose database supplies the map, in place of the fixture streets. */
  mapServerUrl?: string;
  outputDirectory: string;
}

async function fulfillFromStubs(route: Route, api: FakeApi) {
  const request = route.request();
  const url = new URL(request.url());
  const headers = request.headers();
  const reply = await api.respond({
    method: request.method(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers,
    body: headers["content-type"] === "application/json" ? request.postDataJSON() : {},
  });
  if (!reply) return route.abort();
  const content = Buffer.isBuffer(reply.body)
    ? { body: reply.body, contentType: "image/svg+xml" }
    : { json: reply.body };
  return route.fulfill({ status: reply.status, ...content });
}

/** Returns the function that waits for animations and for the map's geography. */
function trackRendering(page: Page) {
  const mapResponses: Promise<unknown>[] = [];
  page.on("request", (request) => {
    if (request.url().includes("/dev/map")) {
      mapResponses.push(
        request
          .response()
          .then((response) => response?.body())
          .catch(() => null),
      );
    }
  });
  return async () => {
    do {
      await Promise.all(mapResponses.splice(0));
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.waitForFunction(() => [...document.images].every((image) => image.complete));
    } while (mapResponses.length > 0);
  };
}

/** A browser has no system font scale, so this applies the phone's 200% to each text element. */
function doubleFontSize(page: Page) {
  return page.evaluate(() => {
    const measurements = [...document.querySelectorAll<HTMLElement>("[dir=auto]")].map(
      (element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      },
    );
    for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
      if (!fontFamily.includes("Inter")) continue;
      const scale = element.dataset.testid === "compact-text" ? 1.2 : 2;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}

export async function captureScene(
  scene: Scene,
  { browser, previewUrl, mapServerUrl, outputDirectory }: CaptureOptions,
) {
  const apiUrl = mapServerUrl ?? STUBBED_API_URL;
  const api = createFakeApi(scene);
  const options = {
    apiUrl,
    usesFakeRealtime: true,
    device: { languageCodes: ["pt"], ...scene.device },
  };
  const page = await createPreviewPage(
    browser,
    options,
    scene.user && { token: "token", user: scene.user },
  );
  const devTools = await page.context().newCDPSession(page);
  const waitForRendering = trackRendering(page);
  const pageErrors: string[] = [];
  page.on("pageerror", (error) => pageErrors.push(error.message));

  async function emulatePhone({ viewport, insets }: typeof PHONE) {
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(viewport);
  }

  async function saveScreenshot(variant: string) {
    await waitForRendering();
    await page.screenshot({ path: join(outputDirectory, `${scene.name}.${variant}.png`) });
  }

  try {
    await emulatePhone(PHONE);
    await page.clock.setSystemTime(START_TIME);
    await page.route(
      (url) => url.origin === apiUrl && url.pathname !== "/dev/map",
      (route) => fulfillFromStubs(route, api),
    );
    await page.route(`${apiUrl}/dev/sms*`, (route) => route.fulfill({ status: 404 }));
    if (!mapServerUrl) {
      await page.route(`${apiUrl}/dev/map*`, (route) => route.fulfill({ json: GEOGRAPHY }));
    }
    // Keeps a development server's hot reload from restarting the scene.
    await page.routeWebSocket(/./, () => undefined);
    await page.goto(previewUrl, { timeout: 180_000 });
    await page.waitForFunction(() => window.preview?.isReady());
    await waitForRendering();
    if (scene.open) {
      await page.evaluate((destination) => window.preview.navigateTo(destination), scene.open);
    }
    if (scene.prepare) await waitForRendering();
    await scene.prepare?.(page);
    await page.mouse.move(0, 0);

    await saveScreenshot("dark");
    await page.emulateMedia({ colorScheme: "light" });
    await saveScreenshot("light");
    if (scene.isMainFlow) {
      await page.emulateMedia({ colorScheme: "dark" });
      await emulatePhone(SMALL_PHONE);
      await saveScreenshot("small");
      await emulatePhone(PHONE);
      await page.evaluate(() => window.preview.changeLanguage("en"));
      await saveScreenshot("english");
      await page.evaluate(() => window.preview.changeLanguage("pt-BR"));
      await page.evaluate(() => window.preview.reportFontScale(2));
      await waitForRendering();
      await doubleFontSize(page);
      await saveScreenshot("large-text");
    }
  } catch (error) {
    pageErrors.push(String(error));
  }
  await page.close();
  return [...pageErrors, ...api.unstubbedRoutes.map((route) => `No stub for ${route}`)];
}
