import { onTestFinished } from "vitest";
import { startTestServer, type TestServerOptions } from "./start-test-server";
import { databaseUrl } from "./test-server";

/** Starts another server on this file's database. It stops when the test ends. */
export async function startSecondInstance(options: TestServerOptions = {}) {
  const instance = await startTestServer(databaseUrl, [], options);
  onTestFinished(() => instance.stop());
  return instance;
}
