import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { nativeNotifications } from "@/lib/services/native/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ data: "device-token" }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const TAP = { notification: { request: { content: { data: { kind: "hired" } } } } };

beforeEach(() => jest.clearAllMocks());

it("returns the device's own token with the platform", async () => {
  expect(await nativeNotifications.getPushToken()).toEqual({
    token: "device-token",
    platform: Platform.OS,
  });
});

it("creates the channel before it asks for the permission", async () => {
  await nativeNotifications.requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it("reports the tap that launched the app", () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(TAP);
  const listener = jest.fn();

  nativeNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ kind: "hired" });
});

it("reports a tap while the app runs", () => {
  const listener = jest.fn();
  nativeNotifications.subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.calls[0][0](TAP);

  expect(listener).toHaveBeenCalledWith({ kind: "hired" });
});
