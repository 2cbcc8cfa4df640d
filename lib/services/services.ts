import type { ComponentType } from "react";
import type { RealtimeClient } from "@/lib/realtime/realtime-client";
import type { ImagePickerService } from "./image-picker";
import type { LocationService } from "./location";
import type { LocationTracker } from "./location-tracker";
import type { MapViewProps } from "./map-view";
import type { NotificationService } from "./notifications";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LinkingService {
  /** Resolves with false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface SharingService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
}

export interface FeedbackService {
  vibrateSuccess(): void;
  /** A sound with a vibration, for an event that the user must not miss. */
  playAlert(): void;
}

export interface DeviceService {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  generateUuid(): string;
  /** Deletes the picked images and data exports. */
  eraseUserFiles(): void;
  /** Returns the function that lets the screen turn off again. */
  keepScreenAwake(): () => void;
}

/** What touches the outside world. Each entry point passes its own implementations. */
export interface Services {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  realtime: RealtimeClient;
  location: LocationService;
  locationTracker: LocationTracker;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  imagePicker: ImagePickerService;
  notifications: NotificationService;
  network: NetworkService;
  linking: LinkingService;
  sharing: SharingService;
  feedback: FeedbackService;
  device: DeviceService;
}
