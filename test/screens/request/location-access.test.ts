import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NEARBY_POSITION } from "@/test/fixtures/request";
import { DROPOFF_POSITION, PICKUP_POSITION } from "@/test/fixtures/routes";
import { press } from "@/test/support/actions";
import { getPinPosition, tapMap } from "@/test/support/map-actions";
import { advanceTime, changeAppState } from "@/test/support/render-app";
import {
  openRequestFlow,
  pressAndSettle,
  SEARCH_LABEL,
  searchAddress,
  sendRequest,
} from "@/test/support/request-flow";

it.each([
  ["undetermined", "Use your location"],
  ["denied", "Location not allowed"],
  ["blocked", "Location is blocked"],
  ["approximate", "Location is approximate"],
  ["servicesDisabled", "GPS is off"],
] as const)(
  "offers only the search, with a banner, when access is %s",
  async (locationAccess, title) => {
    await openRequestFlow("jump", { device: { locationAccess } });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByPlaceholderText(SEARCH_LABEL)).toBeOnTheScreen();
    expect(screen.queryByTestId("map")).not.toBeOnTheScreen();
  },
);

it.each(["undetermined", "denied"] as const)(
  "shows the GPS pin once %s access is granted in the prompt",
  async (locationAccess) => {
    await openRequestFlow("jump", { device: { locationAccess } });

    await pressAndSettle("Allow location");

    expect(getPinPosition("pickup")).toEqual(PICKUP_POSITION);
  },
);

it.each(["blocked", "approximate"] as const)(
  "opens Settings when access is %s",
  async (locationAccess) => {
    const { device } = await openRequestFlow("jump", { device: { locationAccess } });

    await pressAndSettle("Open Settings");

    expect(device.hasOpenedSettings).toBe(true);
  },
);

it("turns the GPS on through Settings on iOS and through a prompt on Android", async () => {
  const isIos = Platform.OS === "ios";
  const { device } = await openRequestFlow("jump", {
    device: { locationAccess: "servicesDisabled" },
  });

  await pressAndSettle(isIos ? "Open Settings" : "Turn on GPS");

  expect(device.hasOpenedSettings).toBe(isIos);
  expect(device.state.getState().locationAccess).toBe(isIos ? "servicesDisabled" : "granted");
});

it("shows the GPS pin on return from Settings", async () => {
  const { device } = await openRequestFlow("jump", { device: { locationAccess: "blocked" } });
  await changeAppState("background");
  device.state.setState({ locationAccess: "granted" });

  await changeAppState("active");

  expect(getPinPosition("pickup")).toEqual(PICKUP_POSITION);
});

it("says when there is no GPS fix", async () => {
  await openRequestFlow("jump", { device: { position: null } });

  expect(screen.getByText("No GPS signal")).toBeOnTheScreen();
});

it("shows the GPS pin when a retry gets a fix", async () => {
  const { device } = await openRequestFlow("jump", { device: { position: null } });
  device.state.setState({ position: PICKUP_POSITION });

  await pressAndSettle("Retry");

  expect(getPinPosition("pickup")).toEqual(PICKUP_POSITION);
});

it("sends a searched address when the permission is denied", async () => {
  const { api } = await openRequestFlow("jump", { device: { locationAccess: "denied" } });

  await searchAddress("gasometro 600");
  await press(/^Rua do Gasômetro/);
  await press("Confirm pick-up");

  expect(await sendRequest(api)).toMatchObject({
    pickup: { ...DROPOFF_POSITION, address: "Rua do Gasômetro, 600" },
  });
});

describe("slow GPS fix", () => {
  const positionDelayMs = 8000;

  it("says that it is finding the location", async () => {
    await openRequestFlow("jump", { device: { positionDelayMs } });

    expect(screen.getByText("Finding your location…")).toBeOnTheScreen();
  });

  it("does not replace an address that was searched for meanwhile", async () => {
    await openRequestFlow("jump", { device: { positionDelayMs } });
    await press(SEARCH_LABEL);
    await searchAddress("gasometro 600");
    await press(/^Rua do Gasômetro/);

    await advanceTime(positionDelayMs);

    expect(getPinPosition("pickup")).toEqual(DROPOFF_POSITION);
  });

  it("does not replace a pin that was moved after the locate button", async () => {
    const { device } = await openRequestFlow("jump");
    device.state.setState({ positionDelayMs });
    await press("Use my location");
    await tapMap(NEARBY_POSITION);

    await advanceTime(positionDelayMs);

    expect(getPinPosition("pickup")).toEqual(NEARBY_POSITION);
  });

  it("is not awaited again when the signal returns", async () => {
    const { device, setOnline } = await openRequestFlow("jump");
    device.state.setState({ positionDelayMs });
    await setOnline(false);

    await setOnline(true);

    expect(screen.getByRole("button", { name: "Confirm pick-up" })).toBeEnabled();
  });

  it("does not let the fix from before an app switch be confirmed", async () => {
    const { device } = await openRequestFlow("jump");
    await changeAppState("background");
    device.state.setState({ positionDelayMs });

    await changeAppState("active");

    expect(screen.getByRole("button", { name: "Confirm pick-up" })).toBeDisabled();
  });
});
