import type { NotificationService } from "@/lib/services/notifications";
import type { KeyValueStorage, Services } from "@/lib/services/services";
import type { FakeDevice } from "./fake-device";
import { createFakeLocationService, createFakeLocationTracker } from "./fake-location";

function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeNotificationService(device: FakeDevice): NotificationService {
  const { state, notificationTapListeners } = device;
  return {
    getPermission: async () => state.getState().notificationPermission,
    async requestPermission() {
      state.setState({ notificationPermission: state.getState().notificationPromptResult });
      return state.getState().notificationPermission;
    },
    async getPushToken() {
      device.isRegisteredForPush = true;
      return { token: "fake-push-token", platform: "android" };
    },
    async unregister() {
      device.isRegisteredForPush = false;
    },
    subscribeToTaps(listener) {
      notificationTapListeners.add(listener);
      return () => notificationTapListeners.delete(listener);
    },
  };
}

/** Every service that a FakeDevice can stand behind. The caller adds the server and the map. */
export function createFakeServices(
  device: FakeDevice,
): Omit<Services, "apiUrl" | "realtime" | "MapView"> {
  const { state } = device;
  return {
    location: createFakeLocationService(device),
    locationTracker: createFakeLocationTracker(device),
    storage: createMemoryStorage(device.storage),
    secureStorage: createMemoryStorage(device.secureStorage),
    notifications: createFakeNotificationService(device),
    imagePicker: {
      pickImage: async () => state.getState().imagePickResult,
      deleteImage: (uri) => void device.deletedImageUris.push(uri),
      createFormDataPart: async (uri) => new Blob([uri]),
    },
    network: {
      subscribe(listener) {
        listener(state.getState().isOnline);
        return state.subscribe(({ isOnline }) => listener(isOnline));
      },
    },
    linking: {
      async openUrl(url) {
        const { canOpenUrls } = state.getState();
        if (canOpenUrls) device.openedUrls.push(url);
        return canOpenUrls;
      },
      async openSettings() {
        device.hasOpenedSettings = true;
      },
    },
    sharing: {
      async copyText(text) {
        device.clipboard = text;
      },
      shareText: async (text) => void device.sharedTexts.push(text),
      shareJsonFile: async (fileName, content) =>
        void device.sharedFiles.push({ fileName, content }),
    },
    feedback: {
      vibrateSuccess: () => device.feedback.push("success"),
      playAlert: () => device.feedback.push("alert"),
    },
    device: {
      getLanguageCodes: () => state.getState().languageCodes,
      generateUuid: () => crypto.randomUUID(),
      eraseUserFiles: () => void device.sharedFiles.splice(0),
      keepScreenAwake() {
        device.isScreenKeptAwake = true;
        return () => {
          device.isScreenKeptAwake = false;
        };
      },
    },
  };
}
