import type { AppContext } from "../context";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { endSearch } from "../matching/search";
import { enqueuePush } from "../push/enqueue-push";
import { jobCancelledEvent } from "./events";
import { lockPartyRequest, lockRequest } from "./locking";
import { listPartyIds } from "./parties";
import { canTransition } from "./state-machine";
import type { RequestRow } from "./tables";
import { applyTransition, type TransitionActor } from "./transitions";

export function assertCancellable(request: RequestRow, name: "cancelRequest" | "cancelJob"): void {
  if (!canTransition(request.status, name)) {
    throw new ApiError(
      "cancellation_not_allowed",
      `Request ${request.id} cannot be cancelled in status ${request.status}`,
    );
  }
}

/** Ends the locked `request` as `cancelled` and tells everyone involved. */
export async function terminateRequest(
  transaction: TransactionContext,
  request: RequestRow,
  name: "cancelRequest" | "close",
  cause: { actor: TransitionActor; reason?: string },
): Promise<RequestRow> {
  const cancelledBy = cause.actor.role;
  const cancelledRequest = await applyTransition(transaction, request, name, {
    ...cause,
    changes: { cancelledBy },
  });

  const notice = { requestId: request.id, cancelledBy };
  if (request.professionalId) {
    transaction.realtime.emit([request.professionalId], jobCancelledEvent, notice);
  } else {
    await endSearch(transaction, cancelledRequest);
  }
  const otherPartyIds = listPartyIds(request).filter((id) => id !== cause.actor.userId);
  await enqueuePush(transaction, otherPartyIds, { kind: "cancelled", ...notice });
  return cancelledRequest;
}

/** Cancelling a cancelled request changes nothing. */
export function cancelRequest(
  context: AppContext,
  driverId: string,
  requestId: string,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const request = await lockPartyRequest(transaction, driverId, requestId);
    if (request.status === "cancelled") return;

    assertCancellable(request, "cancelRequest");
    await terminateRequest(transaction, request, "cancelRequest", {
      actor: { role: "driver", userId: driverId },
    });
  });
}

export async function closeRequestAsReviewer(
  transaction: TransactionContext,
  reviewerId: string,
  requestId: string,
  reason: string,
): Promise<RequestRow> {
  const request = await lockRequest(transaction, requestId);
  if (!canTransition(request.status, "close")) {
    throw new ApiError("job_not_active", `Request ${requestId} is ${request.status}`);
  }
  return terminateRequest(transaction, request, "close", {
    actor: { role: "reviewer", userId: reviewerId },
    reason,
  });
}
