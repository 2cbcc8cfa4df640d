import { and, asc, count, eq, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { definePreparedQuery } from "../core/database/prepared-query";
import { NotFoundError } from "../core/errors";
import { invitations } from "../matching/tables";
import { professionalProfiles } from "../professionals/tables";
import { requests } from "../requests/tables";
import type { Offer, OfferList } from "./schemas";
import { offers } from "./tables";

export const offerProfessionalFields = {
  id: professionalProfiles.userId,
  legalName: professionalProfiles.legalName,
  truckType: professionalProfiles.truckType,
  ratingAverage: professionalProfiles.ratingAverage,
  ratingCount: professionalProfiles.ratingCount,
};

const selectOpenOffers = definePreparedQuery("select_open_offers", (database) =>
  database
    .select({ offer: offers, professional: offerProfessionalFields })
    .from(offers)
    .innerJoin(professionalProfiles, eq(professionalProfiles.userId, offers.professionalId))
    .where(and(eq(offers.requestId, sql.placeholder("requestId")), eq(offers.status, "open")))
    .orderBy(asc(offers.createdAt), asc(offers.id)),
);

export async function listOpenOffers(
  { database }: AppContext,
  requestId: string,
): Promise<Offer[]> {
  const rows = await selectOpenOffers(database, { requestId });
  return rows.map(({ offer, professional }) => ({ ...offer, professional }));
}

const selectSearchProgress = definePreparedQuery("select_search_progress", (database) =>
  database
    .select({
      notifiedCount: count(invitations.status),
      answeredCount: count(sql`nullif(${invitations.status}, 'pending')`),
    })
    .from(requests)
    .leftJoin(
      invitations,
      and(
        eq(invitations.requestId, requests.id),
        eq(invitations.searchNumber, requests.searchNumber),
      ),
    )
    .where(
      and(
        eq(requests.id, sql.placeholder("requestId")),
        eq(requests.driverId, sql.placeholder("driverId")),
      ),
    )
    .groupBy(requests.id),
);

export async function getOfferList(
  context: AppContext,
  driverId: string,
  requestId: string,
): Promise<OfferList> {
  const [progress] = await selectSearchProgress(context.database, { requestId, driverId });
  if (!progress) throw new NotFoundError("Request", requestId);
  return { ...progress, items: await listOpenOffers(context, requestId), nextCursor: null };
}
