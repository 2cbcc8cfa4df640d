import { and, eq, lte } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds } from "../core/clock";
import { runInTransaction } from "../core/database/transaction";
import { defineJobHandler, enqueueJob } from "../core/jobs/define-job";
import { enqueuePush } from "../push/enqueue-push";
import { getRequest } from "../requests/find-requests";
import { lockRequest } from "../requests/locking";
import { requests } from "../requests/tables";
import { applyTransition } from "../requests/transitions";
import { matchRequest } from "./match-request";
import {
  advanceSearchJob,
  endSearch,
  expireSearchesJob,
  isSearchOpen,
  limitToSearchDeadline,
  REMATCH_INTERVAL_MS,
} from "./search";

function expireSearch(context: AppContext, requestId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    if (request.status !== "searching" || request.searchExpiresAt > transaction.clock.now()) return;

    await endSearch(transaction, await applyTransition(transaction, request, "expire"));
    await enqueuePush(transaction, [request.driverId], {
      kind: "status_changed",
      requestId,
      status: "expired",
    });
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
    await expireSearch(context, id);
  }
}

export const expireSearchesHandler = defineJobHandler({
  job: expireSearchesJob,
  handle: expireOverdueSearches,
});

export const advanceSearchHandler = defineJobHandler({
  job: advanceSearchJob,
  async handle(context, payload) {
    const request = await getRequest(context, payload.requestId);
    if (request.status !== "searching" || request.searchNumber !== payload.searchNumber) return;

    const now = context.clock.now();
    if (!isSearchOpen(request, now)) return expireSearch(context, request.id);

    await matchRequest(context, request);
    const nextMatchTime = addMilliseconds(now, REMATCH_INTERVAL_MS);
    await enqueueJob(
      context,
      advanceSearchJob,
      payload,
      limitToSearchDeadline(request, nextMatchTime),
    );
  },
});
