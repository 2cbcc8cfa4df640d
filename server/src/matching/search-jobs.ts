import { and, eq, lte } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds } from "../core/clock";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { defineJobHandler, enqueueJob } from "../core/jobs/define-job";
import { enqueuePush } from "../push/enqueue-push";
import { getRequest } from "../requests/find-requests";
import { lockRequest } from "../requests/locking";
import { requests } from "../requests/tables";
import { applyTransition } from "../requests/transitions";
import { matchRequest } from "./match-request";
import {
  endSearch,
  expireSearchesJob,
  isSearchOpen,
  REMATCH_INTERVAL_MS,
  rematchJob,
} from "./search";

async function expireSearch(transaction: TransactionContext, requestId: string): Promise<void> {
  const request = await lockRequest(transaction, requestId);
  if (request.status !== "searching" || request.searchExpiresAt > transaction.clock.now()) return;

  await endSearch(transaction, await applyTransition(transaction, request, "expire"));
  await enqueuePush(transaction, [request.driverId], {
    kind: "status_changed",
    requestId,
    status: "expired",
  });
}

async function expireOverdueSearches(context: AppContext): Promise<void> {
  const overdueRequests = await context.database
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(eq(requests.status, "searching"), lte(requests.searchExpiresAt, context.clock.now())),
    );
  for (const { id } of overdueRequests) {
    await runInTransaction(context, (transaction) => expireSearch(transaction, id));
  }
}

export const expireSearchesHandler = defineJobHandler({
  job: expireSearchesJob,
  handle: expireOverdueSearches,
});

export const rematchHandler = defineJobHandler({
  job: rematchJob,
  async handle(context, payload) {
    const request = await getRequest(context, payload.requestId);
    const now = context.clock.now();
    if (request.searchNumber !== payload.searchNumber || !isSearchOpen(request, now)) return;

    await matchRequest(context, request);
    await enqueueJob(context, rematchJob, payload, addMilliseconds(now, REMATCH_INTERVAL_MS));
  },
});
