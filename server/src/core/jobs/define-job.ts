import { sql } from "drizzle-orm";
import type { z } from "zod";
import type { AppContext } from "../../context";
import { definePreparedQuery } from "../database/prepared-query";

/** A job's name and payload. It is separate from the handler, which may enqueue it again. */
export interface Job<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
  maxAttempts?: number;
}

export interface JobHandler<Payload extends z.ZodType = z.ZodType> {
  job: Job<Payload>;
  /** A crontab expression in UTC, for a recurring job. */
  schedule?: string;
  /** Must be idempotent: it runs again after a failure, a crash or JOB_LOCK_TIMEOUT_SECONDS. */
  handle(context: AppContext, payload: z.output<Payload>): Promise<void>;
}

export function defineJobHandler<Payload extends z.ZodType>(
  handler: JobHandler<Payload>,
): JobHandler {
  return handler;
}

const addJob = definePreparedQuery("add_job", (database) =>
  database.select({ id: sql`id` }).from(sql`graphile_worker.add_job(
    ${sql.placeholder("name")}, ${sql.placeholder("payload")}::json,
    run_at => ${sql.placeholder("runAt")}, max_attempts => ${sql.placeholder("maxAttempts")})`),
);

/** With a TransactionContext, the job exists only if that transaction commits. */
export async function enqueueJob<Payload extends z.ZodType>(
  { database, clock }: AppContext,
  job: Job<Payload>,
  payload: z.input<Payload>,
  runAt: Date = clock.now(),
): Promise<void> {
  const { name, maxAttempts = null } = job;
  await addJob(database, { name, payload: JSON.stringify(payload), runAt, maxAttempts });
}
