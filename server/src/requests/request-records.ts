import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { AppContext } from "../context";
import { definePreparedQuery } from "../core/database/prepared-query";
import { NotFoundError } from "../core/errors";
import { coverageAreas } from "../coverage/tables";
import { isOfferOfInvitation } from "../matching/invitations";
import { type InvitationRow, invitations } from "../matching/tables";
import { type OfferRow, offers } from "../offers/tables";
import { paymentRecords } from "../payments/tables";
import { type ProfessionalProfileRow, professionalProfiles } from "../professionals/tables";
import { type RatingRow, ratings } from "../ratings/tables";
import { isLastPingOfRequest, type LastPing } from "../tracking/location-pings";
import { locationPings } from "../tracking/tables";
import { users } from "../users/tables";
import { assertRequestParty } from "./find-requests";
import { isActiveJob, type RequestRow, requests, type TowRouteRow, towRoutes } from "./tables";
import { type TimelineEntry, timelineOfRequest } from "./timeline";

const drivers = alias(users, "drivers");
const professionals = alias(users, "professionals");

/** A request with its related rows. `invitation`, `offer` and `profile` are the hired ones. */
export interface RequestRecords {
  request: RequestRow;
  driver: { name: string | null; phone: string | null };
  route: TowRouteRow["route"] | null;
  invitation: InvitationRow | null;
  offer: OfferRow | null;
  profile: ProfessionalProfileRow | null;
  professionalPhone: string | null;
  professionalCity: string | null;
  payment: typeof paymentRecords.$inferSelect | null;
  rating: RatingRow | null;
  /** Null unless the job is active. */
  lastPing: Omit<LastPing, "id"> | null;
  timeline: TimelineEntry[];
}

const selectRequestRecords = definePreparedQuery("select_request_records", (database) =>
  database
    .select({
      request: requests,
      driver: { name: drivers.name, phone: drivers.phone },
      route: towRoutes.route,
      invitation: invitations,
      offer: offers,
      profile: professionalProfiles,
      professionalPhone: professionals.phone,
      professionalCity: coverageAreas.city,
      payment: paymentRecords,
      rating: ratings,
      lastPing: { position: locationPings.position, at: locationPings.at },
      timeline: timelineOfRequest,
    })
    .from(requests)
    .innerJoin(drivers, eq(drivers.id, requests.driverId))
    .leftJoin(towRoutes, eq(towRoutes.requestId, requests.id))
    .leftJoin(
      invitations,
      and(
        eq(invitations.requestId, requests.id),
        eq(invitations.professionalId, requests.professionalId),
      ),
    )
    .leftJoin(offers, isOfferOfInvitation)
    .leftJoin(professionals, eq(professionals.id, requests.professionalId))
    .leftJoin(professionalProfiles, eq(professionalProfiles.userId, requests.professionalId))
    .leftJoin(coverageAreas, eq(coverageAreas.ibgeCode, professionalProfiles.baseCityIbgeCode))
    .leftJoin(paymentRecords, eq(paymentRecords.requestId, requests.id))
    .leftJoin(ratings, eq(ratings.requestId, requests.id))
    .leftJoin(locationPings, and(isActiveJob, isLastPingOfRequest))
    .where(eq(requests.id, sql.placeholder("requestId"))),
);

export async function getRequestRecords(
  { database }: AppContext,
  userId: string,
  requestId: string,
): Promise<RequestRecords> {
  const [records] = await selectRequestRecords(database, { requestId });
  if (!records) throw new NotFoundError("Request", requestId);
  assertRequestParty(records.request, userId);
  return records;
}
