// The server behind the app's acceptance, integration and browser tests. It runs as a child process,
// sends its URL to the parent, and stops when the parent disconnects.
import { setInterval } from "node:timers/promises";
import { Router } from "express";
import { dropDatabase } from "../../dev/database-administration";
import { createMapRouter } from "../../dev/map-router";
import { previewMiddleware } from "../../dev/preview-middleware";
import { createSmsRouter } from "../../dev/sms-router";
import { createTemporaryDatabase } from "../../dev/temporary-database";
import { createPool } from "../../src/core/database/client";
import { createLogger } from "../../src/core/logger";
import { prepareDatabase } from "../../src/prepare-database";
import { createReviewer } from "../../src/review/create-reviewer";
import { resetDatabase } from "./reset-database";
import { startTestServer } from "./start-test-server";

const CLOCK_TICK_MS = 200;

const databaseUrl = await createTemporaryDatabase();
const migrationPool = createPool({ connectionString: databaseUrl }, createLogger("error"));
await prepareDatabase(migrationPool);
await migrationPool.end();

const router = Router();
const server = await startTestServer(databaseUrl, [...previewMiddleware, router]);

// Ticks, jumps and resets all run jobs or remove their rows, so they are serialized.
let lastOperation = Promise.resolve();
function runExclusively(operation: () => Promise<void>) {
  lastOperation = lastOperation.then(operation);
  return lastOperation;
}

router.use(createSmsRouter(server.smsSender), createMapRouter(server.context.database));
router.post("/test/reset", async (_request, response) => {
  await runExclusively(() => resetDatabase(server.pool));
  response.end();
});
router.post("/test/advance-clock/:durationMs", async (request, response) => {
  await runExclusively(() => server.advanceClock(Number(request.params.durationMs)));
  response.end();
});
router.post("/test/reviewers/:phone", async (request, response) => {
  await createReviewer(server.context, { phone: request.params.phone, name: "Renata Alves" });
  response.end();
});

process.send?.(server.url);
for await (const tickMs of setInterval(CLOCK_TICK_MS, CLOCK_TICK_MS)) {
  if (!process.connected) break;
  await runExclusively(() => server.advanceClock(tickMs));
}
await server.stop();
await dropDatabase(databaseUrl);
