import { and, asc, eq, gt, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds } from "../core/clock";
import { definePreparedQuery } from "../core/database/prepared-query";
import { offers } from "../offers/tables";
import { professionalProfiles } from "../professionals/tables";
import { assertUnerased } from "../requests/find-requests";
import { approximateLocation } from "../requests/locations";
import { type RequestRow, requests, type TowRouteRow, towRoutes } from "../requests/tables";
import { presences } from "../tracking/tables";
import { isAvailable } from "./availability";
import { type InvitationWithOffer, isInvitationOpen, isOfferOfInvitation } from "./invitations";
import { calculateEtaMinutes } from "./quotes";
import type { IncomingRequest } from "./schemas";
import { SEARCH_TIMEOUT_MS } from "./search";
import { invitations } from "./tables";

// A finer distance would narrow the pick-up down within its grid cell.
const DISTANCE_STEP_KM = 0.5;

interface IncomingRequestRows extends InvitationWithOffer {
  request: RequestRow;
  towRoute: TowRouteRow | null;
}

export function buildIncomingRequest({
  request,
  towRoute,
  invitation,
  offer,
}: IncomingRequestRows): IncomingRequest {
  assertUnerased(request);
  const distanceKm = Math.ceil(invitation.distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM;
  return {
    requestId: request.id,
    service: request.service,
    vehicle: request.vehicle,
    rolls: request.rolls,
    wheelPosition: request.wheelPosition,
    pickup: approximateLocation(request.pickup),
    dropoff: request.dropoff && approximateLocation(request.dropoff),
    route: towRoute && { ...towRoute.route, geometry: towRoute.approximateGeometry },
    distanceKm,
    etaMin: calculateEtaMinutes(distanceKm),
    priceCents: invitation.priceCents,
    priceBreakdown: invitation,
    notifiedAt: invitation.notifiedAt,
    expiresAt: invitation.expiresAt,
    searchExpiresAt: request.searchExpiresAt,
    offer: offer?.status === "open" ? offer : null,
  };
}

const selectRecentInvitations = definePreparedQuery("select_recent_invitations", (database) =>
  database
    .select({ invitation: invitations, request: requests, towRoute: towRoutes, offer: offers })
    .from(invitations)
    .innerJoin(presences, eq(presences.professionalId, invitations.professionalId))
    .innerJoin(professionalProfiles, eq(professionalProfiles.userId, invitations.professionalId))
    .innerJoin(requests, eq(requests.id, invitations.requestId))
    .leftJoin(towRoutes, eq(towRoutes.requestId, requests.id))
    .leftJoin(offers, isOfferOfInvitation)
    .where(
      and(
        eq(invitations.professionalId, sql.placeholder("professionalId")),
        gt(invitations.notifiedAt, sql.placeholder("notifiedAfter")),
        isAvailable,
      ),
    )
    .orderBy(asc(invitations.notifiedAt), asc(invitations.requestId)),
);

/** Lists the requests that await the professional's answer or hold their open offer, oldest first. */
export async function listIncomingRequests(
  context: AppContext,
  professionalId: string,
): Promise<IncomingRequest[]> {
  const now = context.clock.now();
  const notifiedAfter = addMilliseconds(now, -SEARCH_TIMEOUT_MS);
  const rows = await selectRecentInvitations(context.database, { professionalId, notifiedAfter });
  return rows
    .filter(
      (row) => row.offer?.status === "open" || isInvitationOpen(row.invitation, row.request, now),
    )
    .map(buildIncomingRequest);
}
