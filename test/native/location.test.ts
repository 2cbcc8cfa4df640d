import * as Location from "expo-location";
import { Platform } from "react-native";
import { FIX_TIMEOUT_MS, nativeLocation } from "@/lib/services/native/location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);

beforeEach(() => {
  jest.useFakeTimers();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.enableNetworkProviderAsync.mockReset().mockRejectedValue(new Error("Declined"));
});

it.each([
  [{ granted: false, status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ granted: false, status: "denied", canAskAgain: true }, "denied"],
  [{ granted: false, status: "denied", canAskAgain: false }, "blocked"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, android: { accuracy: "fine" } }, "granted"],
])("reads permission %j as %s", async (permission, expected) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeLocation.getAccess()).toBe(expected);
});

it("reports location services that stay off", async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocation.requestAccess()).toBe("servicesDisabled");
});

it("asks to turn location services on only on Android", async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  await nativeLocation.requestAccess();

  expect(location.enableNetworkProviderAsync).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 1 : 0,
  );
});

it("returns the coordinates of a fix", async () => {
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -23.5, longitude: -46.6 },
  });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ lat: -23.5, lng: -46.6 });
});

it("rejects when no fix arrives before the timeout", async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = nativeLocation.getCurrentPosition();
  jest.advanceTimersByTime(FIX_TIMEOUT_MS);

  await expect(position).rejects.toThrow("No GPS fix");
});
