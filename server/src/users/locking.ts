// requests/locking.ts states the order in which a transaction takes these locks and the others.
import { eq, inArray, sql } from "drizzle-orm";
import { definePreparedQuery } from "../core/database/prepared-query";
import type { TransactionContext } from "../core/database/transaction";
import { ApiError, NotFoundError } from "../core/errors";
import { type UserRow, users } from "./tables";

const selectUserForUpdate = definePreparedQuery("select_user_for_update", (database) =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .for("no key update"),
);

/** Serializes a write with the suspension and deletion of the account, in any account state. */
export async function lockUserRow(
  { database }: TransactionContext,
  userId: string,
): Promise<UserRow> {
  const [user] = await selectUserForUpdate(database, { userId });
  if (!user) throw new NotFoundError("User", userId);
  return user;
}

/** For the acting user. Throws `unauthenticated` when a deletion committed after the access check. */
export async function lockUser(transaction: TransactionContext, userId: string): Promise<UserRow> {
  const user = await lockUserRow(transaction, userId);
  if (user.deletionRequestedAt) throw new ApiError("unauthenticated", `User ${userId} is deleted`);
  return user;
}

/** For the acting user, who may have been suspended after the access check. */
export async function lockUnsuspendedUser(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  const { suspensionReason } = await lockUser(transaction, userId);
  if (suspensionReason !== null) {
    throw new ApiError("account_suspended", `User ${userId} is suspended`);
  }
}

/** For another user's account. Throws `not_found` when it is deleted. */
export async function lockExistingUser(
  transaction: TransactionContext,
  userId: string,
): Promise<UserRow> {
  const user = await lockUserRow(transaction, userId);
  if (user.deletionRequestedAt) throw new NotFoundError("User", userId);
  return user;
}

/** Takes a shared lock on each user whom no other transaction is changing, and returns their ids. */
export async function tryLockUsers(
  { database }: TransactionContext,
  userIds: string[],
): Promise<string[]> {
  const lockedUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .for("share", { skipLocked: true });
  return lockedUsers.map((user) => user.id);
}
