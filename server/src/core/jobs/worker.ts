import { Logger, parseCronItems, run, type RunnerOptions, type Task } from "graphile-worker";
import type pg from "pg";
import type { AppContext } from "../../context";
import { isConnectionFailure } from "../database/connection-failure";
import { serializeError } from "../logger";
import type { JobHandler } from "./define-job";
import { unlockAbandonedJobs } from "./unlock-abandoned-jobs";

const POLL_INTERVAL_MS = 500;
const UNLOCK_INTERVAL_MS = 5000;
const CONCURRENCY = 8;
// Fetches jobs in batches. Their outcomes are not batched, because graphile-worker 0.17 shuts down
// when one such batch fails.
const LOCAL_QUEUE = { size: 16, ttl: 5000, refetchDelay: { durationMs: 100, threshold: 15 } };

function createTask(context: AppContext, handler: JobHandler): Task {
  const { name } = handler.job;
  return async (payload, { job }) => {
    const logger = context.logger.child({ jobName: name, jobId: job.id });
    try {
      await handler.handle({ ...context, logger }, handler.job.payload.parse(payload));
      context.metrics.jobCount.inc({ name, outcome: "success" });
    } catch (error) {
      context.metrics.jobCount.inc({ name, outcome: "failure" });
      const level = isConnectionFailure(error) ? "warn" : "error";
      logger[level]({ error, attemptCount: job.attempts }, "Job failed");
      // graphile-worker stores the message, and the original can hold query parameters.
      throw new Error(serializeError(error).message);
    }
  };
}

export function createWorkerOptions(
  context: AppContext,
  pool: pg.Pool,
  handlers: JobHandler[],
): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.job.name, createTask(context, handler)]),
    ),
  };
}

/** Runs due and recurring jobs. `stop` waits for the jobs in progress. */
export async function startWorker(
  context: AppContext,
  pool: pg.Pool,
  handlers: JobHandler[],
): Promise<{ stop(): Promise<void> }> {
  function logConnectionFailure(error: unknown): void {
    if (!isConnectionFailure(error)) throw error;
    context.logger.warn({ error }, "Job queue unavailable");
  }
  // graphile-worker 0.17 does not await the query that records a job's outcome, so a lost
  // connection would terminate the process. The job stays locked, and is unlocked below.
  process.on("unhandledRejection", logConnectionFailure);

  const runner = await run({
    ...createWorkerOptions(context, pool, handlers),
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    preset: { worker: { localQueue: LOCAL_QUEUE } },
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ job, schedule }) =>
        schedule ? [{ task: job.name, match: schedule }] : [],
      ),
    ),
  });
  const unlockTimer = setInterval(
    () => unlockAbandonedJobs(context.database).catch(logConnectionFailure),
    UNLOCK_INTERVAL_MS,
  );

  return {
    async stop() {
      clearInterval(unlockTimer);
      await runner.stop();
      process.off("unhandledRejection", logConnectionFailure);
    },
  };
}
