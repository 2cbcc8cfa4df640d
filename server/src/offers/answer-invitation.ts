import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { runInTransaction } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { listAvailableProfessionals } from "../matching/availability";
import { searchProgressEvent } from "../matching/events";
import {
  getInvitation,
  isInvitationOpen,
  isRefused,
  setInvitationStatus,
} from "../matching/invitations";
import { lockRequest } from "../requests/locking";
import { lockUnsuspendedUser } from "../users/locking";
import { closeOpenOffers } from "./close-offers";
import { openOffers } from "./open-offers";
import { type OfferRow, offers } from "./tables";

/** Sends an offer at the invitation's price. Accepting again returns the same offer. */
export function acceptInvitation(
  context: AppContext,
  professionalId: string,
  requestId: string,
): Promise<OfferRow> {
  return runInTransaction(context, async (transaction) => {
    await lockUnsuspendedUser(transaction, professionalId);
    const request = await lockRequest(transaction, requestId);
    const { invitation, offer } = await getInvitation(transaction, { requestId, professionalId });
    if (offer && offer.status !== "closed") return offer;

    const [professional] = await listAvailableProfessionals(transaction, [professionalId]);
    if (!professional || !isInvitationOpen(invitation, request, transaction.clock.now())) {
      throw new ApiError(
        "invitation_closed",
        `Professional ${professionalId} can no longer accept request ${requestId}`,
      );
    }

    await setInvitationStatus(transaction, invitation, "accepted");
    const draft = { invitation, profile: professional.profile, isInstant: false };
    return getSingleRow(await openOffers(transaction, request, [draft]));
  });
}

/** Hides the request from the professional for good, and withdraws their open offer. */
export function declineInvitation(
  context: AppContext,
  professionalId: string,
  requestId: string,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockUnsuspendedUser(transaction, professionalId);
    const request = await lockRequest(transaction, requestId);
    const { invitation, offer } = await getInvitation(transaction, { requestId, professionalId });
    if (offer?.status === "hired") {
      throw new ApiError("invitation_closed", `Offer ${offer.id} is already hired`);
    }
    if (isRefused(invitation)) return;

    await setInvitationStatus(transaction, invitation, "declined");
    if (offer) await closeOpenOffers(transaction, eq(offers.id, offer.id));
    transaction.realtime.emit([request.driverId], searchProgressEvent, { requestId });
  });
}
