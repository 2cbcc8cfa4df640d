import type { AppContext } from "../context";
import type { UnerasedRequest } from "../requests/find-requests";
import { type InvitationWithOffer, isRefused } from "./invitations";
import {
  type Candidate,
  type CandidateScope,
  findNearestProfessionals,
} from "./nearest-professionals";

export const MAX_INVITATIONS_PER_SEARCH = 15;

function listProfessionalIds(history: InvitationWithOffer[]): string[] {
  return history.map(({ invitation }) => invitation.professionalId);
}

/** In order: an offer that can reopen, never asked, asked in an earlier search. */
function listScopesByPriority(
  request: UnerasedRequest,
  history: InvitationWithOffer[],
): CandidateScope[] {
  const earlier = history.filter(
    ({ invitation }) => invitation.searchNumber < request.searchNumber && !isRefused(invitation),
  );
  const offeredIds = listProfessionalIds(earlier.filter(({ offer }) => offer !== null));
  const askedIds = listProfessionalIds(earlier.filter(({ offer }) => offer === null));

  const scopes: CandidateScope[] = [
    { mode: "only", professionalIds: offeredIds },
    { mode: "except", professionalIds: listProfessionalIds(history) },
    { mode: "only", professionalIds: askedIds },
  ];
  return scopes.filter((scope) => scope.mode === "except" || scope.professionalIds.length > 0);
}

/** Selects up to `limit` professionals to notify, given the `history` of the request. */
export async function selectCandidates(
  context: AppContext,
  request: UnerasedRequest,
  history: InvitationWithOffer[],
  limit: number,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const scope of listScopesByPriority(request, history)) {
    if (candidates.length === limit) break;
    const nearest = await findNearestProfessionals(context, {
      pickup: request.pickup,
      radiusKm: request.searchRadiusKm,
      service: request.service,
      vehicleClass: request.vehicle.class,
      limit: limit - candidates.length,
      scope,
    });
    candidates.push(...nearest);
  }
  return candidates;
}
