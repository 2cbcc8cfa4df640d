import type { TransactionContext } from "../core/database/transaction";
import { enqueuePush } from "../push/enqueue-push";
import type { PushMessage } from "../push/schemas";
import { accountChangedEvent } from "../users/events";

/** Tells the user whom a reviewer's decision concerns, by socket and by push. */
export async function notifyDecision(
  transaction: TransactionContext,
  userId: string,
  message: PushMessage,
): Promise<void> {
  transaction.realtime.emit([userId], accountChangedEvent, { userId });
  await enqueuePush(transaction, [userId], message);
}
