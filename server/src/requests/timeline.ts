import { asc, eq } from "drizzle-orm";
import { z } from "zod";
import type { AppContext } from "../context";
import { timestampSchema } from "../core/validation/common-schemas";
import { requestStatusSchema } from "./state-machine";
import { actorRoleEnum, requestTransitions } from "./tables";

export const timelineEntrySchema = z
  .object({
    status: requestStatusSchema,
    actorRole: z.enum(actorRoleEnum.enumValues),
    reason: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({ id: "TimelineEntry" });

export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export function listTimeline(
  { database }: AppContext,
  requestId: string,
): Promise<TimelineEntry[]> {
  return database
    .select()
    .from(requestTransitions)
    .where(eq(requestTransitions.requestId, requestId))
    .orderBy(asc(requestTransitions.version));
}
