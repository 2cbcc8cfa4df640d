// Importing this module gives a test file its own server and database, reset before each test.
import { rm } from "node:fs/promises";
import { afterAll, beforeEach, inject, vi } from "vitest";
import { dropDatabase } from "../../dev/database-administration";
import { createTemporaryDatabase } from "../../dev/temporary-database";
import { TEST_START_TIME } from "./fake-clock";
import { resetDatabase } from "./reset-database";
import { startTestServer } from "./start-test-server";

export const databaseUrl = await createTemporaryDatabase(inject("templateDatabaseUrl"));

export const server = await startTestServer(databaseUrl);

export async function resetServer() {
  vi.restoreAllMocks();
  server.clock.time = TEST_START_TIME;
  server.smsSender.latestTextByPhone.clear();
  server.pushSender.messages.length = 0;
  server.reviewMails.length = 0;
  await rm(server.storageDirectory, { recursive: true, force: true });
  await resetDatabase(server.pool);
}

beforeEach(resetServer);

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});
