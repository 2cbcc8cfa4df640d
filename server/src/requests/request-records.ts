import { and, eq, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { definePreparedQuery } from "../core/database/prepared-query";
import { NotFoundError } from "../core/errors";
import { coverageAreas } from "../coverage/tables";
import { isOfferOfInvitation } from "../matching/invitations";
import type { Price } from "../matching/quotes";
import { invitations } from "../matching/tables";
import { offerProfessionalFields } from "../offers/list-offers";
import type { Offer } from "../offers/schemas";
import { type OfferRow, offers } from "../offers/tables";
import { paymentFields } from "../payments/payments";
import type { Payment } from "../payments/schemas";
import { paymentRecords } from "../payments/tables";
import { type ProfessionalProfileRow, professionalProfiles } from "../professionals/tables";
import { type StoredRating, storedRatingFields } from "../ratings/save-rating";
import { ratings } from "../ratings/tables";
import { isLastPingOfRequest, type LastPing } from "../tracking/location-pings";
import { locationPings } from "../tracking/tables";
import { assertRequestParty, drivers, professionals } from "./parties";
import { isActiveJob, type RequestRow, requests, type TowRouteRow, towRoutes } from "./tables";
import { type TimelineEntry, timelineOfRequest } from "./timeline";

/** A request with its related rows. `price`, `offer` and `profile` are the hired ones. */
export interface RequestRecords {
  request: RequestRow;
  driver: { name: string | null; phone: string | null };
  route: TowRouteRow["route"] | null;
  price: Price | null;
  offer: Pick<OfferRow, "id" | "priceCents" | "acceptsCard" | "acceptsPix"> | null;
  profile: (Offer["professional"] & Pick<ProfessionalProfileRow, "truckPlate" | "pixKey">) | null;
  professionalPhone: string | null;
  professionalCity: string | null;
  payment: Payment | null;
  rating: StoredRating | null;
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
      price: {
        priceCents: invitations.priceCents,
        baseFeeCents: invitations.baseFeeCents,
        perKmCents: invitations.perKmCents,
        heavySurchargeCents: invitations.heavySurchargeCents,
      },
      offer: {
        id: offers.id,
        priceCents: offers.priceCents,
        acceptsCard: offers.acceptsCard,
        acceptsPix: offers.acceptsPix,
      },
      profile: {
        ...offerProfessionalFields,
        truckPlate: professionalProfiles.truckPlate,
        pixKey: professionalProfiles.pixKey,
      },
      professionalPhone: professionals.phone,
      professionalCity: coverageAreas.city,
      payment: paymentFields,
      rating: storedRatingFields,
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
