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
import { eq, sql } from "drizzle-orm";
import { definePreparedQuery } from "../core/database/prepared-query";
import type { TransactionContext } from "../core/database/transaction";
import { NotFoundError } from "../core/errors";
import { assertRequestParty } from "./parties";
import { type RequestRow, requests } from "./tables";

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
