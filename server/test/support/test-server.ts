// Importing this module gives a test file its own server and database, reset before each test.
import { rm } from "node:fs/promises";
import { afterAll, beforeEach, inject, vi } from "vitest";
import { dropDatabase } from "../../dev/database-administration";
import { createTemporaryDatabase } from "../../dev/temporary-database";
import { TEST_START_TIME } from "./fake-clock";
import { startTestServer } from "./start-test-server";

const databaseUrl = await createTemporaryDatabase(inject("templateDatabaseUrl"));

export const server = await startTestServer(databaseUrl);

beforeEach(async () => {
  vi.restoreAllMocks();
  server.clock.time = TEST_START_TIME;
  server.smsSender.latestTextByPhone.clear();
  server.pushSender.messages.length = 0;
  server.reviewMails.length = 0;
  await rm(server.storageDirectory, { recursive: true, force: true });
  await server.pool.query(`
    truncate users, verification_codes, suspended_phones cascade;
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
    update coverage_areas set is_active = not is_active where is_active <> (state in ('SP', 'RJ', 'MG', 'PR'))`);
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});
