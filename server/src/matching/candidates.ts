import { inArray, notInArray, type SQL } from "drizzle-orm";
import type { AppContext } from "../context";
import type { UnerasedRequest } from "../requests/find-requests";
import { presences } from "../tracking/tables";
import { type InvitationWithOffer, isRefused } from "./invitations";
import { type Candidate, findNearestProfessionals } from "./nearest-professionals";

export const MAX_INVITATIONS_PER_SEARCH = 15;

function listProfessionalIds(history: InvitationWithOffer[]): string[] {
  return history.map(({ invitation }) => invitation.professionalId);
}

/** In order: an offer that can reopen, never asked, asked in an earlier search. */
function buildPriorityConditions(request: UnerasedRequest, history: InvitationWithOffer[]): SQL[] {
  const earlier = history.filter(
    ({ invitation }) => invitation.searchNumber < request.searchNumber && !isRefused(invitation),
  );
  const offeredIds = listProfessionalIds(earlier.filter(({ offer }) => offer !== null));
  const askedIds = listProfessionalIds(earlier.filter(({ offer }) => offer === null));

  const { professionalId } = presences;
  return [
    ...(offeredIds.length > 0 ? [inArray(professionalId, offeredIds)] : []),
    notInArray(professionalId, listProfessionalIds(history)),
    ...(askedIds.length > 0 ? [inArray(professionalId, askedIds)] : []),
  ];
}

/** Selects up to `limit` professionals to notify, given the `history` of the request. */
export async function selectCandidates(
  context: AppContext,
  request: UnerasedRequest,
  history: InvitationWithOffer[],
  limit: number,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const condition of buildPriorityConditions(request, history)) {
    if (candidates.length === limit) break;
    const nearest = await findNearestProfessionals(context, {
      pickup: request.pickup,
      radiusKm: request.searchRadiusKm,
      service: request.service,
      vehicleClass: request.vehicle.class,
      limit: limit - candidates.length,
      condition,
    });
    candidates.push(...nearest);
  }
  return candidates;
}
