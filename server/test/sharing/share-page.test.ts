import type { Page } from "playwright-core";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { MINUTE_MS, SECOND_MS } from "../../src/core/clock";
import { REFRESH_INTERVAL_MS } from "../../src/sharing/page/refresh-script";
import { launchChromium } from "../support/chromium";
import { createSharedJob } from "../support/share-links";
import { server } from "../support/test-server";

const browser = await launchChromium();
afterAll(() => browser.close());

async function openPage(pagePath: string, locale = "pt-BR") {
  const page = await browser.newPage({ locale, viewport: { width: 320, height: 640 } });
  onTestFinished(() => page.close());
  await page.clock.install();
  await page.goto(server.url + pagePath);
  return page;
}

function getHeadline(page: Page) {
  return page.getByRole("heading", { level: 1 }).textContent();
}

/** Advances the page's clock to its next refresh and waits until the content is replaced. */
async function runRefresh(page: Page) {
  const content = await page.getByRole("main").elementHandle();
  await page.clock.runFor(REFRESH_INTERVAL_MS);
  await content?.waitForElementState("hidden");
}

describe("the share page in Chromium", () => {
  it("shows the ETA", async () => {
    const { pagePath } = await createSharedJob({ status: "en_route" });

    const page = await openPage(pagePath);

    expect(await getHeadline(page)).toBe("Chega em 8 min");
  });

  it("shows the status", async () => {
    const { pagePath } = await createSharedJob({ status: "en_route" });

    const page = await openPage(pagePath);

    expect(await page.locator("[aria-current=step]").textContent()).toContain("A caminho");
  });

  it("shows the company", async () => {
    const { pagePath } = await createSharedJob({ status: "en_route" });

    const page = await openPage(pagePath);

    expect(await page.getByRole("heading", { level: 2 }).textContent()).toBe("Guincho Bandeirante");
  });

  it("shows the plate", async () => {
    const { pagePath } = await createSharedJob({ status: "en_route" });

    const page = await openPage(pagePath);

    expect(await page.getByLabel("Placa GUI2C40").isVisible()).toBe(true);
  });

  it("shows a company name that contains HTML as text", async () => {
    const legalName = `<img src=x onerror="alert(1)"></h2><b>Guincho</b> & {{locale}}`;
    const { pagePath } = await createSharedJob({ professional: { legalName } });

    const page = await openPage(pagePath);

    expect(await page.getByRole("heading", { level: 2 }).textContent()).toBe(legalName);
  });

  it("fits a 100-character company name on a narrow phone", async () => {
    const { pagePath } = await createSharedJob({ professional: { legalName: "W".repeat(100) } });

    const page = await openPage(pagePath);

    expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(320);
  });

  it("links to the truck's latest position", async () => {
    const { professional, pagePath } = await createSharedJob({ status: "en_route" });
    await server.advanceClock(SECOND_MS);
    await professional.sendPing({ lat: -23.55, lng: -46.65 });

    const page = await openPage(pagePath);

    const mapUrl = await page
      .getByRole("link", { name: "Ver posição no mapa" })
      .getAttribute("href");
    expect(new URL(String(mapUrl)).searchParams.get("query")).toBe("-23.55000,-46.65000");
  });

  it("shows the age of the position", async () => {
    const { pagePath } = await createSharedJob({ status: "en_route" });
    await server.advanceClock(3 * MINUTE_MS);

    const page = await openPage(pagePath);

    expect(await page.getByText("Posição atualizada há 3 minutos").isVisible()).toBe(true);
  });

  it("refreshes itself when the status changes", async () => {
    const { professional, request, pagePath } = await createSharedJob({ status: "en_route" });
    const page = await openPage(pagePath);
    await professional.post(`/jobs/${request.id}/status`, { status: "arrived" });

    await runRefresh(page);

    expect(await getHeadline(page)).toBe("O socorro chegou");
  });

  it("removes the position when the job ends", async () => {
    const { professional, request, pagePath } = await createSharedJob({ status: "in_service" });
    const page = await openPage(pagePath);
    await professional.post(`/jobs/${request.id}/status`, {
      status: "completed",
      paymentMethod: "cash",
    });

    await runRefresh(page);

    expect(await page.content()).not.toContain(professional.position.lat.toFixed(5));
  });

  it("replaces the job with a notice when the link is revoked", async () => {
    const { driver, sharePath, pagePath } = await createSharedJob();
    const page = await openPage(pagePath);
    await driver.delete(sharePath);

    await runRefresh(page);

    expect(await getHeadline(page)).toBe("Link indisponível");
  });

  it("keeps the last state under a warning when a refresh fails", async () => {
    const page = await openPage((await createSharedJob()).pagePath);
    await page.context().setOffline(true);

    await page.clock.runFor(REFRESH_INTERVAL_MS);

    await page.getByRole("alert").waitFor();
    expect(await getHeadline(page)).toBe("Chega em 8 min");
  });

  it.each([
    ["en-GB", "Arrives in 8 min"],
    ["es-AR", "Chega em 8 min"],
  ])("answers a browser in %s with %j", async (locale, expectedHeadline) => {
    const page = await openPage((await createSharedJob()).pagePath, locale);

    expect(await getHeadline(page)).toBe(expectedHeadline);
  });

  it("loads its font from the server", async () => {
    const page = await openPage("/share/unknown");

    expect(await page.evaluate("document.fonts.load('1rem Inter')")).toHaveLength(1);
  });

  it("switches the language with its link", async () => {
    const page = await openPage((await createSharedJob()).pagePath);

    await page.getByRole("link", { name: "English" }).click();

    await page.waitForURL(/lang=en/);
    expect(await getHeadline(page)).toBe("Arrives in 8 min");
  });

  it.each([
    ["dark", "rgb(17, 19, 21)"],
    ["light", "rgb(250, 250, 250)"],
  ] as const)("follows the %s appearance", async (colorScheme, expectedBackground) => {
    const page = await openPage("/share/unknown");

    await page.emulateMedia({ colorScheme });

    expect(await page.evaluate("getComputedStyle(document.body).backgroundColor")).toBe(
      expectedBackground,
    );
  });
});
