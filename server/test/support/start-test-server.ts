import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { RequestHandler } from "express";
import { runOnce } from "graphile-worker";
import type { Logger } from "pino";
import { developmentEnvironment } from "../../dev/environment";
import { FakePushSender } from "../../dev/fake-push-sender";
import { FakeSmsSender } from "../../dev/fake-sms-sender";
import { api } from "../../src/api";
import { addMilliseconds } from "../../src/core/clock";
import { parseConfig } from "../../src/core/config";
import { createPool } from "../../src/core/database/client";
import { createWorkerOptions } from "../../src/core/jobs/worker";
import { createLogger } from "../../src/core/logger";
import { createDiskDocumentStore } from "../../src/documents/disk-document-store";
import { startServer } from "../../src/server";
import { FakeClock } from "./fake-clock";
import { straightLineRouteCalculator } from "./straight-line-route-calculator";

export interface TestServerOptions {
  environment?: NodeJS.ProcessEnv;
  logger?: Logger;
}

// With batching, runOnce resolves only after it has recorded the outcome of each job.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Starts the real server on a free port, with fake senders, a manual clock and no job worker. */
export async function startTestServer(
  databaseUrl: string,
  middleware: RequestHandler[] = [],
  { environment = {}, logger = createLogger("error") }: TestServerOptions = {},
) {
  const config = parseConfig({
    ...developmentEnvironment,
    DATABASE_URL: databaseUrl,
    LISTEN_HOST: "127.0.0.1",
    PORT: "0",
    ...environment,
  });
  const pool = createPool({ connectionString: databaseUrl }, logger);
  const storageDirectory = await mkdtemp(join(tmpdir(), "pisca-documents-"));
  const reviewMails: { subject: string; text: string }[] = [];
  const services = {
    clock: new FakeClock(),
    smsSender: new FakeSmsSender(),
    pushSender: new FakePushSender(),
    documentStore: createDiskDocumentStore(storageDirectory),
    routeCalculator: straightLineRouteCalculator,
    reviewMailer: {
      send: async (subject: string, text: string) => void reviewMails.push({ subject, text }),
    },
  };
  const server = await startServer({ config, logger, pool, services, middleware });
  const workerOptions = createWorkerOptions(server.context, pool, api.jobHandlers);

  async function runJob(jobId: string) {
    await pool.query("select graphile_worker.reschedule_jobs($1, run_at => now())", [[jobId]]);
    await runOnce({ ...workerOptions, preset: BATCHING_PRESET });
  }

  async function findDueJob(time: Date) {
    const { rows } = await pool.query<{ id: string; run_at: Date }>(
      "select id, run_at from graphile_worker.jobs where attempts = 0 and run_at <= $1 order by run_at, id limit 1",
      [time],
    );
    return rows[0];
  }

  return {
    ...services,
    context: server.context,
    url: `http://127.0.0.1:${server.port}`,
    pool,
    storageDirectory,
    reviewMails,

    /** Advances the clock and runs each job that falls due, at its own time. 0 runs the immediate jobs. */
    async advanceClock(durationMs: number) {
      const { clock } = services;
      const endTime = addMilliseconds(clock.time, durationMs);
      for (let job = await findDueJob(endTime); job; job = await findDueJob(endTime)) {
        if (job.run_at > clock.time) clock.time = job.run_at;
        await runJob(job.id);
      }
      clock.time = endTime;
    },

    async listFailedJobs() {
      const { rows } = await pool.query(
        "select task_identifier, last_error from graphile_worker.jobs where attempts > 0",
      );
      return rows;
    },

    async stop() {
      await server.stop();
      await pool.end();
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
