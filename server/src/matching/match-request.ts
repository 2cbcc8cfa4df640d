import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { runInTransaction } from "../core/database/transaction";
import { assertUnerased, type UnerasedRequest } from "../requests/find-requests";
import { lockRequest } from "../requests/locking";
import { type RequestRow, type TowRouteRow, towRoutes } from "../requests/tables";
import { MAX_INVITATIONS_PER_SEARCH, selectCandidates } from "./candidates";
import { type InvitationWithOffer, isRefused, listInvitations } from "./invitations";
import { inviteProfessionals, type Match } from "./invite-professionals";
import type { Candidate } from "./nearest-professionals";
import { calculatePrice, qualifiesForInstantQuote } from "./quotes";
import { isSearchOpen } from "./search";

async function findTowRoute(
  { database }: AppContext,
  requestId: string,
): Promise<TowRouteRow | null> {
  const [row] = await database.select().from(towRoutes).where(eq(towRoutes.requestId, requestId));
  return row ?? null;
}

async function buildMatches(
  { routeCalculator }: AppContext,
  request: UnerasedRequest,
  history: InvitationWithOffer[],
  candidates: Candidate[],
): Promise<Match[]> {
  const positions = candidates.map((candidate) => candidate.position);
  const distancesKm = await routeCalculator.calculateApproachDistancesKm(positions, request.pickup);

  return candidates.map(({ profile, rates }, index) => {
    const distanceKm = distancesKm[index];
    if (distanceKm === undefined) throw new Error(`No approach distance for origin ${index}`);

    // An offer reopens at the rates with which it was first sent.
    const earlier = history.find(({ offer }) => offer?.professionalId === profile.userId);
    const price = calculatePrice(
      earlier?.invitation ?? rates,
      request.vehicle.class,
      request.routeKm,
    );
    if (earlier) return { profile, price, distanceKm, automaticOffer: "reopened" };

    const isInstant = qualifiesForInstantQuote(profile, request, distanceKm);
    return { profile, price, distanceKm, automaticOffer: isInstant ? "instant" : null };
  });
}

function countNotified({ searchNumber }: RequestRow, history: InvitationWithOffer[]): number {
  return history.filter(({ invitation }) => invitation.searchNumber === searchNumber).length;
}

function hasRefused(professionalId: string, history: InvitationWithOffer[]): boolean {
  return history.some(
    ({ invitation }) => invitation.professionalId === professionalId && isRefused(invitation),
  );
}

/** For a request that is not stored yet, and so has no history. */
export async function findFirstMatches(
  context: AppContext,
  request: UnerasedRequest,
): Promise<Match[]> {
  const candidates = await selectCandidates(context, request, [], MAX_INVITATIONS_PER_SEARCH);
  return candidates.length > 0 ? buildMatches(context, request, [], candidates) : [];
}

/** Notifies eligible professionals until the current search of `request` has reached its limit. */
export async function matchRequest(context: AppContext, request: RequestRow): Promise<void> {
  assertUnerased(request);
  const history = await listInvitations(context, request.id);
  const notifiedCount = countNotified(request, history);
  const limit = MAX_INVITATIONS_PER_SEARCH - notifiedCount;
  const candidates = await selectCandidates(context, request, history, limit);
  if (candidates.length === 0) return;

  const [towRoute, matches] = await Promise.all([
    findTowRoute(context, request.id),
    buildMatches(context, request, history, candidates),
  ]);

  // Routing ran without a lock, so a transition, a refusal or another match may have committed.
  await runInTransaction(context, async (transaction) => {
    const { version } = await lockRequest(transaction, request.id);
    if (version !== request.version || !isSearchOpen(request, transaction.clock.now())) return;
    const currentHistory = await listInvitations(transaction, request.id);
    if (countNotified(request, currentHistory) !== notifiedCount) return;

    const remainingMatches = matches.filter(
      ({ profile }) => !hasRefused(profile.userId, currentHistory),
    );
    await inviteProfessionals(transaction, { request, towRoute }, remainingMatches);
  });
}
