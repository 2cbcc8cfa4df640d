import { resolve } from "node:path";
import { Router } from "express";
import pretty from "pino-pretty";
import { api } from "../src/api";
import { SECOND_MS, systemClock } from "../src/core/clock";
import { exitWithError } from "../src/core/command";
import { type Config, parseConfig } from "../src/core/config";
import { createDatabase, createPool } from "../src/core/database/client";
import { ApiError } from "../src/core/errors";
import { startWorker } from "../src/core/jobs/worker";
import { createLogger } from "../src/core/logger";
import { createDiskDocumentStore } from "../src/documents/disk-document-store";
import { prepareDatabase } from "../src/prepare-database";
import { startRouteCalculator } from "../src/routing/start-route-calculator";
import { startServer } from "../src/server";
import { createDatabaseIfMissing } from "./database-administration";
import { developmentEnvironment } from "./environment";
import { FakePushSender } from "./fake-push-sender";
import { FakeSmsSender } from "./fake-sms-sender";
import { getLanAddress } from "./lan-address";
import { createMapRouter } from "./map-router";
import { previewMiddleware } from "./preview-middleware";
import { ROUTE_WORKER_URL } from "./route-worker-url";
import { TEST_PHONES } from "./seed/people";
import { seedDatabase } from "./seed/seed-database";
import { startSimulator } from "./simulator/start-simulator";
import { createSmsRouter } from "./sms-router";

function loadDevelopmentConfig(): Config {
  // A line for each request would scroll Expo's QR code off the shared terminal.
  const config = parseConfig({ LOG_LEVEL: "warn", ...developmentEnvironment });
  return {
    ...config,
    PUBLIC_URL: process.env.PUBLIC_URL || `http://${getLanAddress()}:${config.PORT}`,
  };
}

function printInstructions(config: Config): void {
  console.log(`Pisca server: ${config.PUBLIC_URL}`);
  console.log("Test logins (the code is printed here):");
  for (const [role, phone] of Object.entries(TEST_PHONES)) console.log(`  ${phone}  ${role}`);
}

async function startDevelopmentServer(): Promise<void> {
  const config = loadDevelopmentConfig();
  const logger = createLogger(config.LOG_LEVEL, pretty({ ignore: "pid,hostname" }));
  await createDatabaseIfMissing(config.DATABASE_URL);
  const pool = createPool({ connectionString: config.DATABASE_URL }, logger);
  await prepareDatabase(pool);

  // The seed and the simulator need the running server, so it listens before it is ready.
  let isReady = false;
  const services = {
    clock: systemClock,
    // The simulator's own sign-ins are not printed.
    smsSender: new FakeSmsSender((phone, text) => {
      if (isReady) console.log(`SMS to ${phone}: ${text}`);
    }),
    pushSender: new FakePushSender(),
    documentStore: createDiskDocumentStore(resolve("storage")),
    routeCalculator: await startRouteCalculator({
      pool,
      logger,
      databaseUrl: config.DATABASE_URL,
      workerUrl: ROUTE_WORKER_URL,
    }),
  };
  const middleware = [
    ...previewMiddleware,
    Router().get("/health", (_request, _response, next) =>
      next(isReady ? undefined : new ApiError("service_unavailable", "The seed is running")),
    ),
    createSmsRouter(services.smsSender),
    createMapRouter(createDatabase(pool)),
  ];
  const server = await startServer({ config, logger, pool, services, middleware });
  await startWorker(server.context, pool, api.jobHandlers);
  await seedDatabase(server.context);
  if (process.env.SIMULATOR !== "off") {
    await startSimulator({
      serverUrl: `http://127.0.0.1:${server.port}`,
      tickMs: SECOND_MS,
      signal: new AbortController().signal,
      reportError: (error) => console.warn(`Simulator: ${error}`),
    });
  }
  isReady = true;
  printInstructions(config);
}

await startDevelopmentServer().catch(exitWithError);
