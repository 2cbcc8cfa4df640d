import { eq } from "drizzle-orm";
import { revokeUserSessions } from "../auth/sessions";
import type { AppContext } from "../context";
import { addMilliseconds, MINUTE_MS } from "../core/clock";
import { runInTransaction } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { hashWithSecret } from "../core/hashing";
import { enqueueJob } from "../core/jobs/define-job";
import { findActiveRequest } from "../requests/find-requests";
import { takeOffline } from "../tracking/presence";
import { lockUser } from "../users/locking";
import { suspendedPhones, users } from "../users/tables";
import { eraseUserJob } from "./erasure-job";

/** Lets a write that passed its access check before the deletion, such as an upload, finish first. */
export const ERASURE_DELAY_MS = 5 * MINUTE_MS;

/** Signs out every device and frees the phone number at once, then schedules the erasure. */
export function deleteAccount(context: AppContext, userId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database, clock, config } = transaction;
    const { phone, suspensionReason } = await lockUser(transaction, userId);
    const activeRequest = await findActiveRequest(transaction, userId);
    if (activeRequest) {
      throw new ApiError(
        "deletion_blocked",
        `The account cannot be deleted while request ${activeRequest.id} is active`,
      );
    }

    await database
      .update(users)
      .set({ phone: null, deletionRequestedAt: clock.now() })
      .where(eq(users.id, userId));
    if (phone !== null && suspensionReason !== null) {
      await database
        .insert(suspendedPhones)
        .values({ phoneHash: hashWithSecret(config.HASH_SECRET, phone) })
        .onConflictDoNothing();
    }
    await revokeUserSessions(transaction, userId);
    await takeOffline(transaction, userId);
    await enqueueJob(
      transaction,
      eraseUserJob,
      { userId },
      addMilliseconds(clock.now(), ERASURE_DELAY_MS),
    );
  });
}
