import * as Location from "expo-location";
import { defineTask, type TaskManagerTaskBody } from "expo-task-manager";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { nativeLocationTracker } from "@/lib/services/native/location-tracker";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const FALLBACK_DELAY_MS = 11 * SECOND_MS;
const POSITION = { lat: -23.5, lng: -46.6 };
const FIX: Location.LocationObject = {
  timestamp: 0,
  coords: {
    latitude: -23.5,
    longitude: -46.6,
    accuracy: 5,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: 0,
  },
};

const location = jest.mocked(Location);
const [taskName = "", executor] = jest.mocked(defineTask).mock.lastCall ?? [];
const onPosition = jest.fn();
const onError = jest.fn();

function startTracker() {
  return nativeLocationTracker.start({
    notification: { title: "Title", body: "Body" },
    onPosition,
    onError,
  });
}

function executeTask(body: Omit<TaskManagerTaskBody, "executionInfo">) {
  return executor?.({ ...body, executionInfo: { eventId: "event-id", taskName } });
}

const createFixAtSpeed = (speed: number | null) => ({ ...FIX, coords: { ...FIX.coords, speed } });
const deliverFix = (fix = FIX) => executeTask({ data: { locations: [fix] }, error: null });
const deliverError = () =>
  executeTask({ data: null, error: { code: 0, message: "Location unknown" } });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  location.getCurrentPositionAsync.mockRejectedValue(new Error("No fix"));
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.startLocationUpdatesAsync.mockResolvedValue();
  location.stopLocationUpdatesAsync.mockResolvedValue();
});

afterEach(() => nativeLocationTracker.stop());

describe("start", () => {
  it("runs a foreground service with the notification's text", async () => {
    await startTracker();

    expect(location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      taskName,
      { foregroundService: { notificationTitle: "Title", notificationBody: "Body" } },
    ]);
  });

  it("asks for fixes while the device is stationary", async () => {
    await startTracker();

    expect(location.startLocationUpdatesAsync.mock.lastCall?.[1]).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it("is retried after the system refuses it", async () => {
    location.startLocationUpdatesAsync.mockRejectedValueOnce(
      new Error("Not allowed in the background"),
    );
    await startTracker();

    await jest.advanceTimersByTimeAsync(FALLBACK_DELAY_MS);

    expect(location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  it("is retried even while single fixes succeed", async () => {
    location.startLocationUpdatesAsync.mockRejectedValue(
      new Error("Not allowed in the background"),
    );
    location.getCurrentPositionAsync.mockResolvedValue(FIX);
    await startTracker();

    await jest.advanceTimersByTimeAsync(2 * FALLBACK_DELAY_MS);

    expect(location.startLocationUpdatesAsync).toHaveBeenCalledTimes(3);
  });
});

describe("reports", () => {
  it("come from the task while JS timers are paused", async () => {
    await startTracker();
    await deliverFix();
    jest.setSystemTime(Date.now() + 9.5 * SECOND_MS);

    await deliverFix();

    expect(onPosition.mock.calls).toEqual([[POSITION], [POSITION]]);
  });

  it("skip a fix that arrives within the interval", async () => {
    await startTracker();
    await deliverFix();
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    await deliverFix();

    expect(onPosition).toHaveBeenCalledTimes(1);
  });

  it("continue after the device clock is set back", async () => {
    await startTracker();
    await deliverFix();
    jest.setSystemTime(Date.now() - HOUR_MS);

    await deliverFix();

    expect(onPosition).toHaveBeenCalledTimes(2);
  });
});

describe("an interval with no fix", () => {
  it("repeats a stationary fix", async () => {
    await startTracker();
    await deliverFix();

    await jest.advanceTimersByTimeAsync(2 * FALLBACK_DELAY_MS);

    expect(onPosition).toHaveBeenCalledTimes(3);
  });

  it.each([20, -1, null])("does not repeat a fix whose speed is %p", async (speed) => {
    await startTracker();
    await deliverFix(createFixAtSpeed(speed));

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(onPosition).toHaveBeenCalledTimes(1);
  });

  it("is an error when the system has only the cached fix of a moving device", async () => {
    await startTracker();
    await deliverFix(createFixAtSpeed(20));
    location.getCurrentPositionAsync.mockResolvedValue(createFixAtSpeed(20));

    await jest.advanceTimersByTimeAsync(FALLBACK_DELAY_MS);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it("reports a new single fix when the speed is unknown", async () => {
    await startTracker();
    await deliverFix(createFixAtSpeed(-1));
    location.getCurrentPositionAsync.mockResolvedValue({ ...FIX, timestamp: FALLBACK_DELAY_MS });

    await jest.advanceTimersByTimeAsync(FALLBACK_DELAY_MS);

    expect(onPosition).toHaveBeenCalledTimes(2);
  });
});

describe("a GPS error", () => {
  it("is reported", async () => {
    await startTracker();

    await deliverError();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it("is reported when location services are turned off", async () => {
    await startTracker();
    await deliverFix();
    location.hasServicesEnabledAsync.mockResolvedValue(false);

    await jest.advanceTimersByTimeAsync(FALLBACK_DELAY_MS);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it("stops the repetition of the last fix", async () => {
    await startTracker();
    await deliverFix();
    await deliverError();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(onPosition).toHaveBeenCalledTimes(1);
  });

  it("ends with the next fix from the task", async () => {
    await startTracker();
    await deliverError();

    await deliverFix();

    expect(onPosition).toHaveBeenCalledWith(POSITION);
  });

  it("ends with a single fix when the task delivers none", async () => {
    await startTracker();
    await deliverError();
    location.getCurrentPositionAsync.mockResolvedValue(FIX);

    await jest.advanceTimersByTimeAsync(FALLBACK_DELAY_MS);

    expect(onPosition).toHaveBeenCalledWith(POSITION);
  });
});

describe("stop", () => {
  it("unregisters the task", async () => {
    await startTracker();

    await nativeLocationTracker.stop();

    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  it("ends the reports", async () => {
    await startTracker();
    await deliverFix();

    await nativeLocationTracker.stop();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(onPosition).toHaveBeenCalledTimes(1);
  });

  it("resolves when the task is not registered", async () => {
    location.stopLocationUpdatesAsync.mockRejectedValue(new Error("Task not found"));

    await expect(nativeLocationTracker.stop()).resolves.toBeUndefined();
  });

  it("is applied to a task left over from a killed app", async () => {
    await deliverFix();

    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });
});
