/**
 * The lock order of the whole server. A transaction waits for row locks only in this order:
 *
 * 1. One `users` row. It guards the account, its profile, and whether the user may start a request,
 *    an offer or a job.
 * 2. One `requests` row. It guards the status, the invitations and the creation of offers.
 * 3. That user's `presences` row.
 * 4. Open `offers` rows, in one statement, by ascending id (closeOpenOffers).
 *
 * Matching needs further users after step 2. It never waits for them (tryLockUsers).
 */
import { eq, inArray, sql } from "drizzle-orm";
import { definePreparedQuery } from "../core/database/prepared-query";
import type { TransactionContext } from "../core/database/transaction";
import { ApiError, NotFoundError } from "../core/errors";
import { users } from "../users/tables";
import { lockUser } from "../users/users";
import { assertRequestParty } from "./find-requests";
import { type RequestRow, requests } from "./tables";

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

/** For the professional whom a driver hires or rates, in any account state. */
export async function lockProfessional(
  { database }: TransactionContext,
  professionalId: string,
): Promise<void> {
  await database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, professionalId))
    .for("no key update");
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

const selectRequestForUpdate = definePreparedQuery("select_request_for_update", (database) =>
  database
    .select()
    .from(requests)
    .where(eq(requests.id, sql.placeholder("requestId")))
    .for("no key update"),
);

export async function lockRequest(
  { database }: TransactionContext,
  requestId: string,
): Promise<RequestRow> {
  const [request] = await selectRequestForUpdate(database, { requestId });
  if (!request) throw new NotFoundError("Request", requestId);
  return request;
}

export async function lockPartyRequest(
  transaction: TransactionContext,
  userId: string,
  requestId: string,
): Promise<RequestRow> {
  const request = await lockRequest(transaction, requestId);
  assertRequestParty(request, userId);
  return request;
}
