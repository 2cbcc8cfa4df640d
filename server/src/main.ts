import closeWithGrace from "close-with-grace";
import type pg from "pg";
import { api } from "./api";
import { createSmppSmsSender } from "./auth/smpp-sms-sender";
import { SECOND_MS, systemClock } from "./core/clock";
import { exitWithError, loadEnvironment } from "./core/command";
import { createPool } from "./core/database/client";
import { assertDatabaseMigrated } from "./core/database/migrate";
import { startMetricsServer } from "./core/http/metrics-server";
import { startWorker } from "./core/jobs/worker";
import { createLogger } from "./core/logger";
import { createDiskDocumentStore } from "./documents/disk-document-store";
import { createS3DocumentStore } from "./documents/s3-document-store";
import { parseProductionConfig } from "./production-config";
import { createGatewayPushSender } from "./push/gateway-push-sender";
import { createSmtpReviewMailer } from "./review/smtp-review-mailer";
import { startRouteCalculator } from "./routing/start-route-calculator";
import { startServer } from "./server";

// scripts/build.ts emits this file beside main.js.
const ROUTE_WORKER_URL = new URL("./route-worker.js", import.meta.url);
const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;
const POOL_OPTIONS: pg.PoolConfig = {
  // Also limits the wait for a free connection, so that overload gives a 503 and not a backlog.
  connectionTimeoutMillis: 5 * SECOND_MS,
  statement_timeout: 30 * SECOND_MS,
  // Frees the row locks of an instance that disappeared without closing its connections.
  idle_in_transaction_session_timeout: 30 * SECOND_MS,
};

async function startProductionServer(): Promise<void> {
  const config = parseProductionConfig(loadEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(
    { ...POOL_OPTIONS, connectionString: config.DATABASE_URL, max: config.DATABASE_POOL_SIZE },
    logger,
  );
  await assertDatabaseMigrated(pool);

  const services = {
    clock: systemClock,
    smsSender: createSmppSmsSender(config.SMPP_URL, config.SMPP_SOURCE_ADDRESS),
    documentStore: config.s3
      ? createS3DocumentStore(config.s3)
      : createDiskDocumentStore(config.STORAGE_DIRECTORY),
    routeCalculator: await startRouteCalculator({
      pool,
      databaseUrl: config.DATABASE_URL,
      logger,
      workerUrl: ROUTE_WORKER_URL,
    }),
    pushSender: config.PUSH_GATEWAY_URL
      ? createGatewayPushSender(config.PUSH_GATEWAY_URL, config.PUSH_GATEWAY_TOKEN)
      : undefined,
    reviewMailer: config.smtp && createSmtpReviewMailer(config.smtp),
  };
  const server = await startServer({ config, logger, pool, services });
  const worker = await startWorker(server.context, pool, api.jobHandlers);
  const { registry } = server.context.metrics;
  const metricsPort = await startMetricsServer(registry, config.METRICS_PORT, config.METRICS_HOST);

  // startWorker turns an unexpected rejection into an uncaught exception, which arrives here.
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: ["unhandledRejection"] },
    async ({ signal, err: error }) => {
      if (error) logger.error({ error }, "Uncaught exception");
      logger.info({ signal }, "Server stopping");
      // Jobs emit socket events, so the worker stops before the server.
      await worker.stop();
      await server.stop();
      await services.routeCalculator.stop();
      await Promise.allSettled([services.smsSender.close(), pool.end()]);
    },
  );
  logger.info({ port: server.port, metricsPort }, "Server started");
}

await startProductionServer().catch(exitWithError);
