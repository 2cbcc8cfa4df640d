import type { DeviceState, FakeDevice } from "@/dev/fakes/fake-device";
import type { FakeRealtimeClient } from "@/dev/fakes/fake-realtime-client";
import type { Locale } from "@/lib/api/generated";
import type { Destination } from "@/lib/navigation/navigation";

/** Set by a browser test before the page loads. */
export interface PreviewOptions {
  apiUrl?: string;
  device?: Partial<DeviceState>;
  usesFakeRealtime?: boolean;
}

/** For browser tests and the developer console. */
interface PreviewControls {
  device: FakeDevice;
  fakeRealtime: FakeRealtimeClient;
  isReady(): boolean;
  navigateTo(destination: Destination): void;
  reportFontScale(scale: number): void;
  changeLanguage(locale: Locale): void;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    preview: PreviewControls;
  }
}
