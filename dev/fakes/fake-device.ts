import { createStore } from "zustand";
import type { Coordinates } from "@/lib/api/generated";
import type { ImagePickResult } from "@/lib/services/image-picker";
import type { LocationAccess } from "@/lib/services/location";
import type { PermissionStatus } from "@/lib/services/permission-status";

/** The conditions that the fake services report. */
export interface DeviceState {
  languageCodes: string[];
  isOnline: boolean;
  locationAccess: LocationAccess;
  /** What the user answers when the system asks for location. */
  locationPromptResult: LocationAccess;
  /** Null when the GPS has no fix. */
  position: Coordinates | null;
  /** How long a requested fix takes. */
  positionDelayMs: number;
  notificationPermission: PermissionStatus;
  notificationPromptResult: PermissionStatus;
  imagePickResult: ImagePickResult;
  /** False for a phone with no dialer, SMS or maps app. */
  canOpenUrls: boolean;
}

const DEFAULT_STATE: DeviceState = {
  languageCodes: ["en"],
  isOnline: true,
  locationAccess: "granted",
  locationPromptResult: "granted",
  position: { lat: -23.5585, lng: -46.6455 },
  positionDelayMs: 0,
  notificationPermission: "granted",
  notificationPromptResult: "granted",
  imagePickResult: { status: "picked", uri: "file:///photo.jpg" },
  canOpenUrls: true,
};

/** The phone behind the fake services: its conditions, and a record of what the app did with it. */
export class FakeDevice {
  readonly state;
  readonly storage = new Map<string, string>();
  readonly secureStorage = new Map<string, string>();
  readonly notificationTapListeners = new Set<(data: Record<string, unknown>) => void>();
  readonly openedUrls: string[] = [];
  readonly deletedImageUris: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { fileName: string; content: string }[] = [];
  readonly feedback: ("success" | "alert")[] = [];
  clipboard = "";
  hasOpenedSettings = false;
  isScreenKeptAwake = false;
  isTrackingLocation = false;
  isRegisteredForPush = false;

  constructor(initialState: Partial<DeviceState> = {}) {
    this.state = createStore<DeviceState>(() => ({ ...DEFAULT_STATE, ...initialState }));
  }

  tapNotification(data: Record<string, unknown>): void {
    for (const listener of this.notificationTapListeners) listener(data);
  }
}
