import { and, asc, eq, ne } from "drizzle-orm";
import { z } from "zod";
import type { AppContext } from "../context";
import { coordinatesSchema } from "../core/coordinates";
import { timestampSchema } from "../core/validation/common-schemas";
import { invitations, invitationStatusEnum } from "../matching/tables";
import { sentOfferSchema } from "../offers/schemas";
import { offers } from "../offers/tables";
import { getPresence } from "../tracking/presence";
import { presenceSchema } from "../tracking/schemas";
import { locationPings } from "../tracking/tables";
import { listAllJobs, listDriverRequests } from "./history";
import { wheelPositionSchema } from "./input-schemas";
import { requestSummarySchema } from "./schemas";
import { requestTransitions } from "./tables";
import { timelineEntrySchema } from "./timeline";

const SINGLE_PAGE = { limit: Number.MAX_SAFE_INTEGER - 1 };

const requestId = z.uuid();

/** Parsing with it removes the other party's data from the rows of exportRequestData. */
export const requestDataExportSchema = z.object({
  requests: z.array(
    z.object({
      ...requestSummarySchema.shape,
      rolls: z.boolean().nullable(),
      wheelPosition: wheelPositionSchema.nullable(),
      notes: z.string().nullable(),
    }),
  ),
  jobs: z.array(
    requestSummarySchema
      .omit({ vehicle: true, pickup: true, dropoff: true })
      .extend({ rating: z.object({ stars: z.int() }).nullable() }),
  ),
  statusChanges: z.array(z.object({ requestId, ...timelineEntrySchema.shape })),
  invitations: z.array(
    z.object({
      requestId,
      status: z.enum(invitationStatusEnum.enumValues),
      priceCents: z.int(),
      notifiedAt: timestampSchema,
    }),
  ),
  offers: z.array(sentOfferSchema),
  locationPings: z.array(z.object({ requestId, position: coordinatesSchema, at: timestampSchema })),
  presence: presenceSchema,
});

export async function exportRequestData(
  context: AppContext,
  userId: string,
): Promise<z.infer<typeof requestDataExportSchema>> {
  const { database } = context;
  return {
    requests: (await listDriverRequests(context, userId, SINGLE_PAGE)).items,
    jobs: (await listAllJobs(context, userId, SINGLE_PAGE)).items,
    // The reasons that a reviewer gave are about other people.
    statusChanges: await database
      .select()
      .from(requestTransitions)
      .where(
        and(eq(requestTransitions.actorId, userId), ne(requestTransitions.actorRole, "reviewer")),
      )
      .orderBy(asc(requestTransitions.at), asc(requestTransitions.version)),
    invitations: await database
      .select()
      .from(invitations)
      .where(eq(invitations.professionalId, userId))
      .orderBy(asc(invitations.notifiedAt)),
    offers: await database
      .select()
      .from(offers)
      .where(eq(offers.professionalId, userId))
      .orderBy(asc(offers.createdAt)),
    locationPings: await database
      .select()
      .from(locationPings)
      .where(eq(locationPings.professionalId, userId))
      .orderBy(asc(locationPings.at)),
    presence: await getPresence(context, userId),
  };
}
