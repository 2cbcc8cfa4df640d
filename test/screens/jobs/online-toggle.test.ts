import { screen } from "@testing-library/react-native";
import { createOnlineStubs } from "@/test/fixtures/jobs";
import { createProfileStubs } from "@/test/fixtures/profile";
import { TRUCK_POSITION } from "@/test/fixtures/routes";
import { press } from "@/test/support/actions";
import { NETWORK_ERROR } from "@/test/support/fake-api";
import { settle } from "@/test/support/render-app";
import { renderProfessional } from "@/test/support/render-job";

async function pressToggle() {
  await press("Online", "switch");
  await settle();
}

function getToggle() {
  return screen.getByRole("switch", { name: "Online" });
}

describe("going online", () => {
  it("sends the position, so that matching starts at once", async () => {
    const { api } = await renderProfessional({ device: { position: TRUCK_POSITION } });

    await pressToggle();

    expect(api.listCalls("PUT /me/presence")).toMatchObject([
      { body: { isOnline: true, position: TRUCK_POSITION } },
    ]);
  });

  it("shows that requests are being received", async () => {
    await renderProfessional();

    await pressToggle();

    expect(screen.getByText("Receiving nearby requests")).toBeOnTheScreen();
  });

  it("keeps the screen awake", async () => {
    const { device } = await renderProfessional();

    await pressToggle();

    expect(device.isScreenKeptAwake).toBe(true);
  });

  it("asks for a location permission that was never requested", async () => {
    await renderProfessional({ device: { locationAccess: "undetermined" } });

    await pressToggle();

    expect(getToggle()).toBeChecked();
  });

  it("names the cause with no connection", async () => {
    const { setOnline } = await renderProfessional();
    await setOnline(false);

    await pressToggle();

    expect(screen.getByText("You're offline. Check your signal and try again.")).toBeOnTheScreen();
  });

  it("follows the server when only the response was lost", async () => {
    const { api } = await renderProfessional();
    api.stub({ ...createOnlineStubs(), "PUT /me/presence": NETWORK_ERROR });

    await pressToggle();

    expect(getToggle()).toBeChecked();
  });
});

describe("a pending professional", () => {
  it("stays offline", async () => {
    await renderProfessional({ api: createProfileStubs({ status: "pending" }) });

    await pressToggle();

    expect(getToggle()).not.toBeChecked();
  });

  it("is told why the toggle is blocked", async () => {
    await renderProfessional({ api: createProfileStubs({ status: "pending" }) });

    await pressToggle();

    expect(screen.getByText(/as soon as your application is approved/)).toBeOnTheScreen();
  });

  it("can go online as soon as the reviewer approves", async () => {
    const { api, emit } = await renderProfessional({
      api: createProfileStubs({ status: "pending" }),
    });
    api.stub(createProfileStubs());
    await emit("account:changed");

    await pressToggle();

    expect(getToggle()).toBeChecked();
  });
});

describe("without a precise position", () => {
  it.each(["denied", "blocked", "approximate", "servicesDisabled"] as const)(
    "does not go online when location access is %s",
    async (access) => {
      const { api } = await renderProfessional({
        device: { locationAccess: access, locationPromptResult: access },
      });

      await pressToggle();

      expect(api.listCalls("PUT /me/presence")).toEqual([]);
    },
  );

  it("offers Settings when location is blocked", async () => {
    const { device } = await renderProfessional({ device: { locationAccess: "blocked" } });

    await press("Open Settings");

    expect(device.hasOpenedSettings).toBe(true);
  });

  it("says that the GPS has no fix", async () => {
    await renderProfessional({ device: { position: null } });

    await pressToggle();

    expect(screen.getByText("No GPS signal")).toBeOnTheScreen();
  });

  it("goes online on a retry with a fix", async () => {
    const { device } = await renderProfessional({ device: { position: null } });
    await pressToggle();
    device.state.setState({ position: TRUCK_POSITION });

    await press("Retry");

    expect(await screen.findByText("You're online")).toBeOnTheScreen();
  });
});

describe("going offline", () => {
  it("needs no location access", async () => {
    await renderProfessional({ api: createOnlineStubs(), device: { locationAccess: "blocked" } });

    await pressToggle();

    expect(getToggle()).not.toBeChecked();
  });

  it("is possible after the last price is removed", async () => {
    const { device } = await renderProfessional({
      api: { ...createOnlineStubs(), ...createProfileStubs({ prices: [] }) },
    });

    await pressToggle();

    expect(device.isTrackingLocation).toBe(false);
  });

  it("is part of signing out", async () => {
    const { api } = await renderProfessional({
      api: { ...createOnlineStubs(), "DELETE /auth/session": null },
      open: { name: "Account" },
    });
    await press("Sign out");

    await press("Yes, sign out");
    await settle();

    expect(api.listCalls("PUT /me/presence")).toMatchObject([{ body: { isOnline: false } }]);
  });

  it("lets the screen turn off", async () => {
    const { device } = await renderProfessional({ api: createOnlineStubs() });

    await pressToggle();

    expect(device.isScreenKeptAwake).toBe(false);
  });
});
