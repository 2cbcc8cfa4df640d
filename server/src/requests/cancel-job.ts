import { and, eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { getInvitation, setInvitationStatus } from "../matching/invitations";
import { matchRequest } from "../matching/match-request";
import { buildNextSearch, scheduleSearch } from "../matching/search";
import { offers } from "../offers/tables";
import { enqueuePush } from "../push/enqueue-push";
import { assertCancellable } from "./cancellation";
import { jobCancelledEvent } from "./events";
import { lockRequest } from "./locking";
import { assertRequestParty } from "./parties";
import type { RequestRow } from "./tables";
import { applyTransition } from "./transitions";

/** Removes the hired professional from the locked `request` and restarts its search. */
export async function releaseProfessional(
  transaction: TransactionContext,
  request: RequestRow,
  professionalId: string,
): Promise<RequestRow> {
  const { database, clock, realtime } = transaction;
  const requestId = request.id;
  const restartedRequest = await applyTransition(transaction, request, "cancelJob", {
    actor: { role: "professional", userId: professionalId },
    changes: { ...buildNextSearch(request, clock.now()), professionalId: null, priceCents: null },
  });
  await setInvitationStatus(transaction, { requestId, professionalId }, "cancelled");
  await database
    .update(offers)
    .set({ status: "closed" })
    .where(and(eq(offers.requestId, requestId), eq(offers.status, "hired")));

  // No delay: a suspension, which calls this inside its own transaction, leaves matching to the job.
  await scheduleSearch(transaction, restartedRequest, 0);
  realtime.emit([professionalId], jobCancelledEvent, { requestId, cancelledBy: "professional" });
  await enqueuePush(transaction, [request.driverId], {
    kind: "status_changed",
    requestId,
    status: "searching",
  });
  return restartedRequest;
}

/** Cancelling a job that either party has already cancelled changes nothing. */
export async function cancelJob(
  context: AppContext,
  professionalId: string,
  requestId: string,
): Promise<void> {
  const restartedRequest = await runInTransaction(context, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    const { invitation } = await getInvitation(transaction, { requestId, professionalId });
    if (invitation.status === "cancelled") return undefined;

    assertRequestParty(request, professionalId);
    if (request.status === "cancelled") return undefined;

    assertCancellable(request, "cancelJob");
    return releaseProfessional(transaction, request, professionalId);
  });
  if (restartedRequest) await matchRequest(context, restartedRequest);
}
