import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from "expo-location";
import { defineTask } from "expo-task-manager";
import { SECOND_MS } from "@/constants/time";
import {
  type LocationTracker,
  TRACKING_INTERVAL_MS,
  type TrackingOptions,
} from "@/lib/services/location-tracker";

const TASK_NAME = "location-tracking";
// Android delivers a fix slightly before or after each interval.
const FIX_JITTER_MS = SECOND_MS;
// GPS noise gives a parked truck a small speed.
const MAX_STATIONARY_SPEED_METERS_PER_SECOND = 1;

interface TrackingSession extends TrackingOptions {
  /** The latest fix from the task. It is undefined before the first one and after an error. */
  lastFix?: LocationObject;
  lastReportTime: number;
  fallbackTimer?: ReturnType<typeof setTimeout>;
}

let activeSession: TrackingSession | undefined;

/** Android refuses a start in the background; the fallback timer then reports and tries again. */
async function startUpdates({ notification }: TrackingSession): Promise<void> {
  await startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Accuracy.High,
    timeInterval: TRACKING_INTERVAL_MS,
    // With the defaults of these two options, a parked truck gets no fixes.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notification.title,
      notificationBody: notification.body,
      killServiceOnDestroy: true,
    },
  }).catch(() => undefined);
}

async function stopUpdates(): Promise<void> {
  // It rejects when the task is not registered, which is the intended state.
  await stopLocationUpdatesAsync(TASK_NAME).catch(() => undefined);
}

async function reportFix(session: TrackingSession, { coords }: LocationObject): Promise<void> {
  session.lastReportTime = Date.now();
  scheduleFallback(session);
  await session.onPosition({ lat: coords.latitude, lng: coords.longitude });
}

/** iOS reports an unknown speed as a negative one. */
function isStationary({ coords: { speed } }: LocationObject): boolean {
  return speed !== null && speed >= 0 && speed <= MAX_STATIONARY_SPEED_METERS_PER_SECOND;
}

/** Repeats only a stationary fix: a truck that was moving, as into a tunnel, is no longer there. */
async function getFallbackFix(session: TrackingSession): Promise<LocationObject | undefined> {
  const { lastFix } = session;
  if (lastFix && isStationary(lastFix)) {
    // Android reports no error when location services are turned off.
    return (await hasServicesEnabledAsync()) ? lastFix : undefined;
  }
  if (!lastFix) await startUpdates(session);

  const fix = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  // With no signal, the system can answer with its cached fix.
  return fix.timestamp === lastFix?.timestamp ? undefined : fix;
}

/** Covers an interval with no fix: iOS may deliver none while parked, or the updates have failed. */
function scheduleFallback(session: TrackingSession): void {
  clearTimeout(session.fallbackTimer);
  session.fallbackTimer = setTimeout(async () => {
    scheduleFallback(session);
    const fix = await getFallbackFix(session).catch(() => undefined);
    // The tracker may have stopped or reported while it waited for the fix.
    if (session !== activeSession || !isReportDue(session)) return;
    if (fix) await reportFix(session, fix);
    else session.onError();
  }, TRACKING_INTERVAL_MS + FIX_JITTER_MS);
}

/** iOS ignores `timeInterval`. The absolute value allows for a device clock that is set back. */
function isReportDue({ lastReportTime }: TrackingSession): boolean {
  return Math.abs(Date.now() - lastReportTime) >= TRACKING_INTERVAL_MS - FIX_JITTER_MS;
}

// In the background Android runs JS timers only during a task, so the task itself reports each fix.
defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  const session = activeSession;
  // The system restores the task of an app that was killed.
  if (!session) return stopUpdates();

  session.lastFix = error ? undefined : data.locations.at(-1);
  if (!session.lastFix) session.onError();
  else if (isReportDue(session)) await reportFix(session, session.lastFix);
});

export const nativeLocationTracker: LocationTracker = {
  async start(options) {
    clearTimeout(activeSession?.fallbackTimer);
    activeSession = { ...options, lastReportTime: 0 };
    scheduleFallback(activeSession);
    await startUpdates(activeSession);
  },
  async stop() {
    clearTimeout(activeSession?.fallbackTimer);
    activeSession = undefined;
    await stopUpdates();
  },
};
