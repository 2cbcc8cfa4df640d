import type { AppContext } from "../context";
import { addMilliseconds, MINUTE_MS } from "../core/clock";
import { runInTransaction } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { findLastPing } from "../tracking/location-pings";
import { terminateRequest } from "./cancellation";
import { lockPartyRequest } from "./locking";
import type { RequestRow } from "./tables";
import type { TransitionActor } from "./transitions";

const ARRIVED_TIMEOUT_MS = 30 * MINUTE_MS;
const IN_SERVICE_PING_TIMEOUT_MS = 60 * MINUTE_MS;

/** Returns from when the party `userId` may close the job, or null if they may not in its status. */
export function calculateClosableTime(
  { status, statusChangedAt, driverId }: RequestRow,
  userId: string,
  lastPingAt: Date | undefined,
): Date | null {
  if (status === "arrived") return addMilliseconds(statusChangedAt, ARRIVED_TIMEOUT_MS);
  if (status !== "in_service" || userId !== driverId) return null;

  const lastActivityAt = lastPingAt && lastPingAt > statusChangedAt ? lastPingAt : statusChangedAt;
  return addMilliseconds(lastActivityAt, IN_SERVICE_PING_TIMEOUT_MS);
}

/** Closing a cancelled job changes nothing. */
export function closeStalledJob(
  context: AppContext,
  actor: TransitionActor,
  requestId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const request = await lockPartyRequest(transaction, actor.userId, requestId);
    if (request.status === "cancelled") return;

    const lastPing = await findLastPing(transaction, requestId);
    const closableAt = calculateClosableTime(request, actor.userId, lastPing?.at);
    if (!closableAt || closableAt > transaction.clock.now()) {
      throw new ApiError(
        "job_not_stalled",
        `Request ${requestId} is not stalled in status ${request.status}`,
      );
    }
    await terminateRequest(transaction, request, "close", { actor, reason });
  });
}
