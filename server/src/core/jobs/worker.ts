import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from "graphile-worker";
import type pg from "pg";
import type { AppContext } from "../../context";
import type { JobHandler } from "./define-job";

const POLL_INTERVAL_MS = 500;
const CONCURRENCY = 4;

export function createWorkerOptions(
  context: AppContext,
  pool: pg.Pool,
  handlers: JobHandler[],
): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    // graphile-worker's own messages quote error text, which can hold query parameters.
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(
      handlers.map((handler) => [
        handler.job.name,
        (payload: unknown) => handler.handle(context, handler.job.payload.parse(payload)),
      ]),
    ),
  };
}

export async function startWorker(
  context: AppContext,
  pool: pg.Pool,
  handlers: JobHandler[],
): Promise<Runner> {
  const runner = await run({
    ...createWorkerOptions(context, pool, handlers),
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ job, schedule }) =>
        schedule ? [{ task: job.name, match: schedule }] : [],
      ),
    ),
  });
  runner.events.on("job:error", ({ job, error }) => {
    context.logger.error({ error, jobName: job.task_identifier, jobId: job.id }, "Job failed");
  });
  return runner;
}
