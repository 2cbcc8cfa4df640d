import { and, eq, inArray, lt, not, sql } from "drizzle-orm";
import { z } from "zod";
import type { AppContext } from "../context";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { defineJobHandler } from "../core/jobs/define-job";
import { requests } from "../requests/tables";
import { locationPings } from "./tables";

const PING_RETENTION_MS = 30 * DAY_MS;
const PURGE_BATCH_SIZE = 10_000;

export type LastPing = Pick<typeof locationPings.$inferSelect, "id" | "position" | "at">;

/** Joins a row of `requests` with the last ping of its current professional. */
export const isLastPingOfRequest = sql`${locationPings.id} = (
  select id from ${locationPings} ping
  where ping.request_id = ${requests.id} and ping.professional_id = ${requests.professionalId}
  order by at desc, id desc limit 1)`;

export async function findLastPing(
  { database }: AppContext,
  requestId: string,
): Promise<LastPing | undefined> {
  const { id, position, at } = locationPings;
  const [ping] = await database
    .select({ id, position, at })
    .from(requests)
    .innerJoin(locationPings, isLastPingOfRequest)
    .where(eq(requests.id, requestId));
  return ping;
}

export async function retainLastPing(context: AppContext, requestId: string): Promise<void> {
  const ping = await findLastPing(context, requestId);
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
