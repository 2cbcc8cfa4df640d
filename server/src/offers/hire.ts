import { and, eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { isRecentlySeen, listAvailableProfessionals } from "../matching/availability";
import { endSearch, isSearchOpen } from "../matching/search";
import { enqueuePush } from "../push/enqueue-push";
import { getPartyRequest } from "../requests/find-requests";
import { lockRequest } from "../requests/locking";
import { isActiveJobStatus } from "../requests/state-machine";
import type { RequestRow } from "../requests/tables";
import { applyTransition } from "../requests/transitions";
import { locationPings } from "../tracking/tables";
import { lockUserRow } from "../users/locking";
import { type OfferRow, offers } from "./tables";

class OfferUnavailableError extends ApiError {
  constructor() {
    super("offer_unavailable", "Offer no longer available");
  }
}

async function markOfferHired({ database }: TransactionContext, offerId: string): Promise<void> {
  const { rowCount } = await database
    .update(offers)
    .set({ status: "hired" })
    .where(and(eq(offers.id, offerId), eq(offers.status, "open")));
  if (rowCount === 0) throw new OfferUnavailableError();
}

async function startJob(
  transaction: TransactionContext,
  request: RequestRow,
  { id: offerId, requestId, professionalId, priceCents }: OfferRow,
): Promise<void> {
  const now = transaction.clock.now();
  const [professional] = await listAvailableProfessionals(transaction, [professionalId]);
  if (!isSearchOpen(request, now) || !professional || !isRecentlySeen(professional, now)) {
    throw new OfferUnavailableError();
  }

  await markOfferHired(transaction, offerId);
  const job = await applyTransition(transaction, request, "hire", {
    actor: { role: "driver", userId: request.driverId },
    changes: { professionalId, priceCents },
  });
  await endSearch(transaction, job);

  // The driver's map shows the truck without waiting for its next ping.
  const { position, lastSeenAt } = professional;
  await transaction.database
    .insert(locationPings)
    .values({ requestId, professionalId, position, at: lastSeenAt });
  await enqueuePush(transaction, [professionalId], {
    kind: "hired",
    requestId,
    service: request.service,
    priceCents,
  });
}

/** Hiring the offer that is already hired changes nothing. */
export async function hireOffer(
  context: AppContext,
  driverId: string,
  requestId: string,
  offerId: string,
): Promise<void> {
  await getPartyRequest(context, driverId, requestId);
  const [offer] = await context.database
    .select()
    .from(offers)
    .where(and(eq(offers.id, offerId), eq(offers.requestId, requestId)));
  if (!offer) throw new OfferUnavailableError();

  await runInTransaction(context, async (transaction) => {
    await lockUserRow(transaction, offer.professionalId);
    const request = await lockRequest(transaction, requestId);
    const isHired = isActiveJobStatus(request.status) || request.status === "completed";
    if (isHired && request.professionalId === offer.professionalId) return;
    await startJob(transaction, request, offer);
  });
}
