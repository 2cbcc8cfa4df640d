import { eq } from "drizzle-orm";
import { z } from "zod";
import { addMilliseconds, getEarlierTime, MINUTE_MS, SECOND_MS } from "../core/clock";
import type { TransactionContext } from "../core/database/transaction";
import { enqueueJob } from "../core/jobs/define-job";
import { closeOpenOffers } from "../offers/close-offers";
import { offers } from "../offers/tables";
import type { RequestRow } from "../requests/tables";
import { requestTakenEvent } from "./events";
import { isRefused, listCurrentInvitations } from "./invitations";

export const SEARCH_TIMEOUT_MS = 3 * MINUTE_MS;
export const REMATCH_INTERVAL_MS = 10 * SECOND_MS;
export const SEARCH_RADII_KM = [30, 60, 100] as const;

const BACKUP_EXPIRY_DELAY_MS = 10 * SECOND_MS;

/** Matches again and enqueues itself until the deadline, where it expires the search. */
export const advanceSearchJob = {
  name: "advance_search",
  payload: z.object({ requestId: z.uuid(), searchNumber: z.int() }),
};

/** The backup for a job that stays locked by a killed instance. It expires every overdue search. */
export const expireSearchesJob = { name: "expire_searches", payload: z.object({}) };

export function getNextSearchRadiusKm(radiusKm: number): number | null {
  return SEARCH_RADII_KM.find((candidateKm) => candidateKm > radiusKm) ?? null;
}

export function calculateSearchDeadline(now: Date): Date {
  return addMilliseconds(now, SEARCH_TIMEOUT_MS);
}

export function buildNextSearch(
  request: RequestRow,
  now: Date,
): Pick<RequestRow, "searchNumber" | "searchExpiresAt"> {
  return { searchNumber: request.searchNumber + 1, searchExpiresAt: calculateSearchDeadline(now) };
}

export function limitToSearchDeadline({ searchExpiresAt }: RequestRow, time: Date): Date {
  return getEarlierTime(time, searchExpiresAt);
}

/** A search is over at its deadline, even when the expiry job runs late. */
export function isSearchOpen(request: RequestRow, now: Date): boolean {
  return request.status === "searching" && request.searchExpiresAt > now;
}

/** Enqueues the jobs of the search that `request` has just started. */
export async function scheduleSearch(
  transaction: TransactionContext,
  { id: requestId, searchNumber, searchExpiresAt }: RequestRow,
  firstMatchDelayMs: number,
): Promise<void> {
  const firstMatchTime = addMilliseconds(transaction.clock.now(), firstMatchDelayMs);
  const backupTime = addMilliseconds(searchExpiresAt, BACKUP_EXPIRY_DELAY_MS);
  await enqueueJob(transaction, advanceSearchJob, { requestId, searchNumber }, firstMatchTime);
  await enqueueJob(transaction, expireSearchesJob, {}, backupTime);
}

/**
 * For a `request` that has just left `searching`: closes its open offers and those of the hired
 * professional, and tells the other professionals.
 */
export async function endSearch(
  transaction: TransactionContext,
  request: RequestRow,
): Promise<void> {
  const { id: requestId, professionalId: hiredId } = request;
  const otherOffersOfHired = hiredId ? [eq(offers.professionalId, hiredId)] : [];
  await closeOpenOffers(transaction, eq(offers.requestId, requestId), ...otherOffersOfHired);

  const invitations = await listCurrentInvitations(transaction, request);
  const waitingIds = invitations
    .filter((invitation) => !isRefused(invitation) && invitation.professionalId !== hiredId)
    .map((invitation) => invitation.professionalId);
  transaction.realtime.emit(waitingIds, requestTakenEvent, { requestId });
}
