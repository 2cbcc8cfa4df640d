import type { PermissionStatus } from "./permission-status";

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getPushToken(): Promise<{ token: string; platform: "android" | "ios" }>;
  /** Invalidates the push token and removes the notifications on display. */
  unregister(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
}
