import type { KeyValueStorage } from "@/lib/services/services";

const STORAGE_KEY = "server-clock-offset";
// A smaller difference is network latency, which would make a countdown jitter.
const MIN_CORRECTION_MS = 1000;

let offsetMs = 0;

/** The server's time in epoch milliseconds. Use it instead of Date.now(): the device clock may be wrong. */
export function getServerTime(): number {
  return convertToServerTime(Date.now());
}

export function convertToServerTime(deviceTime: number): number {
  return deviceTime + offsetMs;
}

export async function synchronizeServerClock(
  storage: KeyValueStorage,
  serverTime: string,
): Promise<void> {
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) < MIN_CORRECTION_MS) return;
  offsetMs = measuredOffsetMs;
  await storage.setItem(STORAGE_KEY, String(offsetMs));
}

/** Restores the last measured offset, for a start with no signal. */
export async function restoreServerClock(storage: KeyValueStorage): Promise<void> {
  offsetMs = Number(await storage.getItem(STORAGE_KEY));
}
