import { act, screen } from "@testing-library/react-native";
import { type AxiosAdapter, AxiosError } from "axios";
import { AppState, type AppStateStatus, BackHandler } from "react-native";
import { FakeDevice } from "@/dev/fakes/fake-device";
import { FakeRealtimeClient } from "@/dev/fakes/fake-realtime-client";
import { client } from "@/lib/api/generated/client.gen";
import { navigateTo } from "@/lib/navigation/navigation";
import { SESSION_STORAGE_KEY } from "@/lib/session/storage-key";
import { START_TIME } from "@/test/fixtures/time";
import { type AppSetup, createFakeApi } from "./app-setup";
import type { FakeApi } from "./fake-api";
import { mountApp } from "./mount-app";

// Longer than the interval at which the query cache is written to storage.
const CACHE_WRITE_DELAY_MS = 2500;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<() => boolean | null | undefined>();
let currentApi: FakeApi | undefined;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_, listener) => addListener(backListeners, listener));
});

afterEach(() => expect(currentApi?.unstubbedRoutes ?? []).toEqual([]));

function createAdapter(api: FakeApi, deviceClockErrorMs: number): AxiosAdapter {
  return async (config) => {
    const url = new URL(config.url ?? "");
    const reply = await Promise.race([
      api.respond({
        method: String(config.method).toUpperCase(),
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        headers: Object.fromEntries(
          Object.entries(config.headers).map(([name, value]) => [name.toLowerCase(), value]),
        ),
        body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      }),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), config.timeout)),
    ]);
    if (!reply) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const headers = { "x-server-time": new Date(Date.now() - deviceClockErrorMs).toISOString() };
    const response = { status: reply.status, statusText: "", data: reply.body, headers, config };
    if (reply.status >= 400) {
      throw new AxiosError("Request failed", undefined, config, undefined, response);
    }
    return response;
  };
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets the stubbed calls that are under way finish and render. */
export async function settle() {
  await advanceTime(1);
  await advanceTime(1);
  await advanceTime(1);
}

export async function changeAppState(state: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await settle();
}

/** Resolves with false when the press would leave the app. */
export async function pressAndroidBack() {
  await settle();
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

/** Starts the app with fake services, a stubbed API and fake timers. */
export async function renderApp({
  deviceClockErrorMs = 0,
  ...setup
}: AppSetup & { deviceClockErrorMs?: number } = {}) {
  const api = createFakeApi(setup);
  const device = new FakeDevice(setup.device);
  const realtime = new FakeRealtimeClient();
  currentApi = api;
  jest.setSystemTime(START_TIME + deviceClockErrorMs);
  client.setConfig({ adapter: createAdapter(api, deviceClockErrorMs) });
  realtime.setReachable(device.state.getState().isOnline);
  if (setup.user) {
    device.secureStorage.set(
      SESSION_STORAGE_KEY,
      JSON.stringify({ token: "token", user: setup.user }),
    );
  }

  async function runAndSettle(action: () => unknown) {
    await act(async () => action());
    await settle();
  }

  async function startApp() {
    await mountApp(device, { apiUrl: "http://api.test", realtime });
    await settle();
  }

  await startApp();
  const { open } = setup;
  if (open) await runAndSettle(() => navigateTo(open));

  return {
    api,
    device,
    realtime,
    emit: (name: Parameters<typeof realtime.subscribe>[0], payload?: object) =>
      runAndSettle(() => realtime.emit(name, payload)),
    setOnline: (isOnline: boolean) =>
      runAndSettle(() => {
        device.state.setState({ isOnline });
        realtime.setReachable(isOnline);
      }),
    /** Ends the app and starts it again with the same storage. */
    async restart() {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      screen.unmount();
      await startApp();
    },
  };
}
