import type { TransactionContext } from "../../core/database/transaction";
import { closeRequestAsReviewer } from "../../requests/cancellation";
import { listPartyIds } from "../../requests/parties";
import { recordReviewAction } from "../review-actions";
import { getReviewedJob } from "./jobs";
import type { ReviewedJob } from "./schemas";

/** Closes the request and records the action on each of its parties. */
export async function closeJobAsReviewer(
  transaction: TransactionContext,
  reviewerId: string,
  requestId: string,
  reason: string,
): Promise<ReviewedJob> {
  const request = await closeRequestAsReviewer(transaction, reviewerId, requestId, reason);
  for (const id of listPartyIds(request)) {
    await recordReviewAction(transaction, {
      reviewerId,
      kind: "job_closed",
      subject: { type: "user", id },
      requestId,
      reason,
    });
  }
  return getReviewedJob(transaction, requestId);
}
