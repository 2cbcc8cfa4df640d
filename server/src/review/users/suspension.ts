import { eq } from "drizzle-orm";
import type { TransactionContext } from "../../core/database/transaction";
import { ApiError } from "../../core/errors";
import { applySuspension } from "../../requests/apply-suspension";
import { lockExistingUser } from "../../users/locking";
import { users } from "../../users/tables";
import { notifyDecision } from "../notify-decision";
import { recordReviewAction } from "../review-actions";

/** Repeating the same `reason` changes nothing; another one replaces it. */
export async function suspendUser(
  transaction: TransactionContext,
  reviewerId: string,
  userId: string,
  reason: string,
): Promise<void> {
  const { id, suspensionReason } = await lockExistingUser(transaction, userId);
  if (id === reviewerId) {
    throw new ApiError("forbidden", `Reviewer ${id} cannot suspend their own account`);
  }
  if (suspensionReason === reason) return;

  await transaction.database
    .update(users)
    .set({ suspensionReason: reason })
    .where(eq(users.id, id));
  await applySuspension(transaction, id);
  await recordReviewAction(transaction, {
    reviewerId,
    kind: "user_suspended",
    subject: { type: "user", id },
    reason,
  });
  await notifyDecision(transaction, id, { kind: "review_decision", decision: "suspended" });
}

/** Reinstating a user who is not suspended changes nothing. */
export async function reinstateUser(
  transaction: TransactionContext,
  reviewerId: string,
  userId: string,
  reason: string,
): Promise<void> {
  const { id, suspensionReason } = await lockExistingUser(transaction, userId);
  if (suspensionReason === null) return;

  await transaction.database.update(users).set({ suspensionReason: null }).where(eq(users.id, id));
  await recordReviewAction(transaction, {
    reviewerId,
    kind: "user_reinstated",
    subject: { type: "user", id },
    reason,
  });
  await notifyDecision(transaction, id, { kind: "review_decision", decision: "reinstated" });
}
