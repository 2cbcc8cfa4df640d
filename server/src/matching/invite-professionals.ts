import { addMilliseconds, SECOND_MS } from "../core/clock";
import type { TransactionContext } from "../core/database/transaction";
import { openOffers } from "../offers/open-offers";
import type { ProfessionalProfileRow } from "../professionals/tables";
import { enqueuePushes } from "../push/enqueue-push";
import type { RequestRow, TowRouteRow } from "../requests/tables";
import { tryLockUsers } from "../users/locking";
import { listAvailableProfessionals } from "./availability";
import { requestIncomingEvent, searchProgressEvent } from "./events";
import { buildIncomingRequest } from "./incoming-requests";
import { saveInvitations } from "./invitations";
import type { Price } from "./quotes";
import type { IncomingRequest } from "./schemas";
import { limitToSearchDeadline } from "./search";
import type { InvitationRow } from "./tables";

const INVITATION_TIMEOUT_MS = 60 * SECOND_MS;

export interface Match {
  profile: ProfessionalProfileRow;
  price: Price;
  distanceKm: number;
  /** Why the offer opens without the professional's answer, if it does. */
  automaticOffer: "instant" | "reopened" | null;
}

/** An offer opens only under the professional's lock. One who cannot be locked is asked instead. */
async function lockAutomaticOfferSenders(
  transaction: TransactionContext,
  matches: Match[],
): Promise<string[]> {
  const ids = matches.filter((match) => match.automaticOffer).map(({ profile }) => profile.userId);
  if (ids.length === 0) return [];
  const lockedIds = await tryLockUsers(transaction, ids);
  const professionals = await listAvailableProfessionals(transaction, lockedIds);
  return professionals.map(({ profile }) => profile.userId);
}

function buildInvitation(
  request: RequestRow,
  { profile, price, distanceKm }: Match,
  status: InvitationRow["status"],
  notifiedAt: Date,
): InvitationRow {
  const countdownEnd = addMilliseconds(notifiedAt, INVITATION_TIMEOUT_MS);
  return {
    ...price,
    requestId: request.id,
    professionalId: profile.userId,
    searchNumber: request.searchNumber,
    status,
    distanceKm,
    notifiedAt,
    expiresAt: limitToSearchDeadline(request, countdownEnd),
  };
}

async function notifyProfessionals(
  transaction: TransactionContext,
  notifications: { userId: string; incomingRequest: IncomingRequest }[],
): Promise<void> {
  for (const { userId, incomingRequest } of notifications) {
    transaction.realtime.emit([userId], requestIncomingEvent, incomingRequest);
  }
  await enqueuePushes(
    transaction,
    notifications.map(({ userId, incomingRequest: { offer, requestId, service, priceCents } }) => ({
      userId,
      message: {
        kind: offer ? "instant_quote_sent" : "incoming_request",
        requestId,
        service,
        priceCents,
      },
    })),
  );
}

/** Stores the invitations and automatic offers, and notifies everyone. The caller locks `request`. */
export async function inviteProfessionals(
  transaction: TransactionContext,
  { request, towRoute }: { request: RequestRow; towRoute: TowRouteRow | null },
  matches: Match[],
): Promise<void> {
  const { clock, realtime } = transaction;
  const senderIds = await lockAutomaticOfferSenders(transaction, matches);
  const drafts = matches.map((match) => {
    const status = senderIds.includes(match.profile.userId) ? "accepted" : "pending";
    const invitation = buildInvitation(request, match, status, clock.now());
    return { invitation, profile: match.profile, isInstant: match.automaticOffer === "instant" };
  });
  const newInvitations = drafts.map(({ invitation }) => invitation);
  await saveInvitations(transaction, request, newInvitations);
  const acceptedDrafts = drafts.filter(({ invitation }) => invitation.status === "accepted");
  const offers = await openOffers(transaction, request, acceptedDrafts);

  const notifications = newInvitations.map((invitation) => {
    const userId = invitation.professionalId;
    const offer = offers.find((row) => row.professionalId === userId) ?? null;
    return {
      userId,
      incomingRequest: buildIncomingRequest({ request, towRoute, invitation, offer }),
    };
  });
  await notifyProfessionals(transaction, notifications);
  realtime.emit([request.driverId], searchProgressEvent, { requestId: request.id });
}
