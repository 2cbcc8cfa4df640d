import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { timestampSchema } from "../core/validation/common-schemas";
import { requestStatusSchema } from "./state-machine";
import { actorRoleEnum, requests, requestTransitions } from "./tables";

export const timelineEntrySchema = z
  .object({
    status: requestStatusSchema,
    actorRole: z.enum(actorRoleEnum.enumValues),
    reason: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({ id: "TimelineEntry" });

export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const timelineJsonSchema = z.array(timelineEntrySchema.extend({ at: z.coerce.date() }));

/** A field for a query on `requests`, which then reads a request and its timeline in one snapshot. */
export const timelineOfRequest = sql`(
  select coalesce(json_agg(entry order by version), '[]') from (
    select version, status, actor_role as "actorRole", reason, at
    from ${requestTransitions} where request_id = requests.id
  ) entry)`.mapWith((json) => timelineJsonSchema.parse(json));

export async function listTimeline(
  { database }: AppContext,
  requestId: string,
): Promise<TimelineEntry[]> {
  const rows = await database
    .select({ timeline: timelineOfRequest })
    .from(requests)
    .where(eq(requests.id, requestId));
  return getSingleRow(rows).timeline;
}
