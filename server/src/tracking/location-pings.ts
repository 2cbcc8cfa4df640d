import { and, desc, eq, inArray, lt, not } from "drizzle-orm";
import { z } from "zod";
import type { AppContext } from "../context";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { defineJobHandler } from "../core/jobs/define-job";
import type { RequestRow } from "../requests/tables";
import { locationPings } from "./tables";

const PING_RETENTION_MS = 30 * DAY_MS;
const PURGE_BATCH_SIZE = 10_000;

/** Ignores the pings of a professional who was hired earlier and cancelled. */
export async function findLastPing(
  { database }: AppContext,
  { id: requestId, professionalId }: RequestRow,
): Promise<typeof locationPings.$inferSelect | undefined> {
  if (!professionalId) return undefined;
  const [ping] = await database
    .select()
    .from(locationPings)
    .where(
      and(eq(locationPings.requestId, requestId), eq(locationPings.professionalId, professionalId)),
    )
    .orderBy(desc(locationPings.at), desc(locationPings.id))
    .limit(1);
  return ping;
}

export async function retainLastPing(context: AppContext, request: RequestRow): Promise<void> {
  const ping = await findLastPing(context, request);
  if (!ping) return;
  await context.database
    .update(locationPings)
    .set({ isRetained: true })
    .where(eq(locationPings.id, ping.id));
}

async function purgeLocationPings({ database, clock }: AppContext): Promise<void> {
  const cutoffTime = addMilliseconds(clock.now(), -PING_RETENTION_MS);
  const batchIds = database
    .select({ id: locationPings.id })
    .from(locationPings)
    .where(and(lt(locationPings.at, cutoffTime), not(locationPings.isRetained)))
    .limit(PURGE_BATCH_SIZE);

  let result;
  do {
    result = await database.delete(locationPings).where(inArray(locationPings.id, batchIds));
  } while (result.rowCount === PURGE_BATCH_SIZE);
}

export const purgeLocationPingsHandler = defineJobHandler({
  job: { name: "purge_location_pings", payload: z.object({}) },
  schedule: "17 * * * *",
  handle: purgeLocationPings,
});
