import type { TransactionContext } from "../core/database/transaction";
import { takeOffline } from "../tracking/presence";
import { releaseProfessional } from "./cancel-job";
import { terminateRequest } from "./cancellation";
import { findActiveRequest } from "./find-requests";
import { lockRequest } from "./locking";
import { canTransition } from "./state-machine";

async function cancelAsUser(
  transaction: TransactionContext,
  userId: string,
  requestId: string,
): Promise<void> {
  const request = await lockRequest(transaction, requestId);
  if (request.driverId === userId && canTransition(request.status, "cancelRequest")) {
    await terminateRequest(transaction, request, "cancelRequest", {
      actor: { role: "driver", userId },
    });
  }
  if (request.professionalId === userId && canTransition(request.status, "cancelJob")) {
    await releaseProfessional(transaction, request, userId);
  }
}

/**
 * Cancels the user's request or job as they could themselves, so one at `arrived` or later goes on.
 * A professional also goes offline. The caller locks the user.
 */
export async function applySuspension(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  const request = await findActiveRequest(transaction, userId);
  if (request) await cancelAsUser(transaction, userId, request.id);
  await takeOffline(transaction, userId);
}
