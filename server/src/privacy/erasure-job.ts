import { and, eq, isNull } from "drizzle-orm";
import { z } from "zod";
import type { AppContext } from "../context";
import { addMilliseconds, DAY_MS, getEarlierTime } from "../core/clock";
import { defineJobHandler, enqueueJob } from "../core/jobs/define-job";
import { reports } from "../reports/tables";
import { getUser } from "../users/users";
import { eraseUser } from "./erase-user";

/** Leaves one day of the promised 30 for retries. */
const MAX_POSTPONEMENT_MS = 29 * DAY_MS;
const REPORT_CHECK_INTERVAL_MS = DAY_MS;

export const eraseUserJob = { name: "erase_user", payload: z.object({ userId: z.uuid() }) };

/** The erasure would destroy the evidence of an open report about the user, so it waits for it. */
async function findPostponedTime(context: AppContext, userId: string): Promise<Date | undefined> {
  const { deletionRequestedAt } = await getUser(context, userId);
  const openReportCount = await context.database.$count(
    reports,
    and(eq(reports.reportedUserId, userId), isNull(reports.outcome)),
  );
  if (!deletionRequestedAt || openReportCount === 0) return undefined;

  const now = context.clock.now();
  const deadline = addMilliseconds(deletionRequestedAt, MAX_POSTPONEMENT_MS);
  if (now >= deadline) return undefined;
  return getEarlierTime(deadline, addMilliseconds(now, REPORT_CHECK_INTERVAL_MS));
}

export const eraseUserHandler = defineJobHandler({
  job: eraseUserJob,
  async handle(context, { userId }) {
    const postponedTime = await findPostponedTime(context, userId);
    if (postponedTime) await enqueueJob(context, eraseUserJob, { userId }, postponedTime);
    else await eraseUser(context, userId);
  },
});
