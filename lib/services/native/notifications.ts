import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "@/lib/i18n/i18n";
import type { NotificationService } from "../notifications";
import { convertPermission } from "./permission";

// app.config.ts makes this the channel of every push message.
const ANDROID_CHANNEL_ID = "jobs";

/** Does nothing on iOS. Android 13 shows no permission prompt until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t("account.notifications.channel"),
    importance: Notifications.AndroidImportance.MAX,
  });
}

// No notification handler is set, so a push is not displayed over the open app, which has the socket.
export const nativeNotifications: NotificationService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getPushToken() {
    await createAndroidChannel();
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return { token, platform: Platform.OS === "ios" ? "ios" : "android" };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data ?? {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
