import { sql } from "drizzle-orm";
import type { Database } from "../database/client";

export const JOB_LOCK_TIMEOUT_SECONDS = 30;

/**
 * Makes the jobs of a killed instance available again. graphile-worker itself does so only after
 * 4 hours, during which a search would not expire. Locks are dated in database time.
 */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${JOB_LOCK_TIMEOUT_SECONDS})
    having count(*) > 0`);
}
