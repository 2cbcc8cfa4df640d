// Importing this module gives a Jest file its own real server, emptied before each test.
import { configure } from "@testing-library/react-native";
import { FakeDevice } from "@/dev/fakes/fake-device";
import { createSocketRealtimeClient } from "@/lib/realtime/socket-realtime-client";
import { SESSION_STORAGE_KEY } from "@/lib/session/storage-key";
import { mountApp } from "./mount-app";
import { type ServerProcess, startServerProcess } from "./server-process";
import { getSession, SAO_PAULO, type ServerUser } from "./server-users";

export let server: ServerProcess;

// Acceptance check 8 allows 15 s, and no other wait needs longer.
configure({ asyncUtilTimeout: 15_000 });

beforeAll(async () => {
  server = await startServerProcess();
});
beforeEach(async () => {
  // A real server answers at any moment, not only inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await server.reset();
});
afterAll(() => server.stop());

/** Starts the app against the real server, signed in as `user` if there is one. */
export async function openApp(user?: ServerUser, apiUrl = server.url) {
  const device = new FakeDevice({ position: SAO_PAULO });
  if (user) device.secureStorage.set(SESSION_STORAGE_KEY, JSON.stringify(await getSession(user)));
  const realtime = createSocketRealtimeClient(apiUrl);
  const startApp = () => mountApp(device, { apiUrl, realtime });
  await startApp();
  return { device, reopen: startApp };
}
