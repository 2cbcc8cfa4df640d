import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { UNCOVERED_ADDRESS } from "@/test/fixtures/request";
import { DRIVER } from "@/test/fixtures/users";
import type { AppSetup } from "@/test/support/app-setup";
import { renderApp } from "@/test/support/render-app";
import { openRequestFlow, pressAndSettle } from "@/test/support/request-flow";

async function openSheetSignedOutAndOffline(device?: AppSetup["device"]) {
  const app = await renderApp({ device: { isOnline: false, ...device } });
  await pressAndSettle("Emergency");
  return app;
}

it.each(["190", "191", "192", "193", "198"])("dials %s", async (phone) => {
  const { device } = await openSheetSignedOutAndOffline();

  await pressAndSettle(new RegExp(`^Call ${phone}`));

  expect(device.openedUrls).toEqual([`tel:${phone}`]);
});

it.each([/hazard lights/, /tow you to a safe point for free/])(
  "gives the advice %s",
  async (advice) => {
    await openSheetSignedOutAndOffline();

    expect(screen.getByText(advice)).toBeOnTheScreen();
  },
);

it("prefills an SMS with the coordinates", async () => {
  const { device } = await openSheetSignedOutAndOffline();

  await pressAndSettle("Text my location");

  expect(device.openedUrls.map(decodeURIComponent)).toEqual([
    expect.stringContaining("-23.55850,-46.64550"),
  ]);
});

it("uses the platform's SMS body separator", async () => {
  const { device } = await openSheetSignedOutAndOffline();

  await pressAndSettle("Text my location");

  expect(device.openedUrls[0]).toContain(Platform.OS === "ios" ? "sms:&body=" : "sms:?body=");
});

it.each([{ locationAccess: "blocked" }, { position: null }] as const)(
  "prefills an SMS that asks for a landmark with %j",
  async (deviceState) => {
    const { device } = await openSheetSignedOutAndOffline(deviceState);

    await pressAndSettle("Text for help");

    expect(device.openedUrls.map(decodeURIComponent)).toEqual([
      expect.stringContaining("I'm near:"),
    ]);
  },
);

it("shows the coordinates once the location is allowed", async () => {
  await openSheetSignedOutAndOffline({ locationAccess: "undetermined" });

  await pressAndSettle("Allow location");

  expect(screen.getByText("Your location: -23.55850,-46.64550")).toBeOnTheScreen();
});

it("copies the message on a phone with no SMS app", async () => {
  const { device } = await openSheetSignedOutAndOffline({ canOpenUrls: false });
  await pressAndSettle("Text my location");

  await pressAndSettle("Copy");

  expect(device.clipboard).toContain("-23.55850,-46.64550");
});

it("opens from the Request tab", async () => {
  await renderApp({ user: DRIVER });

  await pressAndSettle("Emergency");

  expect(screen.getByText("Wait safely")).toBeOnTheScreen();
});

it("opens from a pick-up outside coverage", async () => {
  await openRequestFlow("tow", { api: { "GET /geocoding/reverse": UNCOVERED_ADDRESS } });

  await pressAndSettle("Emergency numbers");

  expect(screen.getByText("Wait safely")).toBeOnTheScreen();
});
