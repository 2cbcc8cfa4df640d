import { and, asc, eq, gt } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds } from "../core/clock";
import { offers } from "../offers/tables";
import { assertUnerased } from "../requests/find-requests";
import { approximateLocation } from "../requests/locations";
import { type RequestRow, requests, type TowRouteRow, towRoutes } from "../requests/tables";
import { listAvailableProfessionals } from "./availability";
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

/** Lists the requests that await the professional's answer or hold their open offer, oldest first. */
export async function listIncomingRequests(
  context: AppContext,
  professionalId: string,
): Promise<IncomingRequest[]> {
  const [professional] = await listAvailableProfessionals(context, [professionalId]);
  if (!professional) return [];

  const now = context.clock.now();
  const rows = await context.database
    .select({ invitation: invitations, request: requests, towRoute: towRoutes, offer: offers })
    .from(invitations)
    .innerJoin(requests, eq(requests.id, invitations.requestId))
    .leftJoin(towRoutes, eq(towRoutes.requestId, requests.id))
    .leftJoin(offers, isOfferOfInvitation)
    .where(
      and(
        eq(invitations.professionalId, professionalId),
        gt(invitations.notifiedAt, addMilliseconds(now, -SEARCH_TIMEOUT_MS)),
      ),
    )
    .orderBy(asc(invitations.notifiedAt), asc(invitations.requestId));
  return rows
    .filter(
      (row) => row.offer?.status === "open" || isInvitationOpen(row.invitation, row.request, now),
    )
    .map(buildIncomingRequest);
}
