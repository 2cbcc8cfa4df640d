import type { Coordinates } from "@/lib/api/generated";

export const TRACKING_INTERVAL_MS = 10_000;

export interface TrackingOptions {
  /** The text of Android's foreground-service notification. */
  notification: { title: string; body: string };
  /** In the background, the app keeps running until the returned promise settles. */
  onPosition(position: Coordinates): Promise<void>;
  /** There is no position for now. The tracker keeps trying until it is stopped. */
  onError(): void;
}

/** Reports the position every TRACKING_INTERVAL_MS, also while the app is in the background. */
export interface LocationTracker {
  start(options: TrackingOptions): Promise<void>;
  stop(): Promise<void>;
}
