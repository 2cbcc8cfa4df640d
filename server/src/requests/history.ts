import { and, desc, eq, isNotNull, not, type SQL } from "drizzle-orm";
import type { AppContext } from "../context";
import {
  buildCursorCondition,
  buildPage,
  type Page,
  type PageQuery,
} from "../core/http/pagination";
import { paymentRecords } from "../payments/tables";
import { buildRating } from "../ratings/save-rating";
import { ratings } from "../ratings/tables";
import type { RequestLocation } from "./locations";
import type { RequestSummary } from "./schemas";
import { isActiveJob, type RequestRow, requests } from "./tables";

const MAX_RECENT_DROPOFF_COUNT = 5;
const SCANNED_TOW_COUNT = 50;

type TimeKey = "createdAt" | "statusChangedAt";

/** Selects the requests that match `condition`, latest by `timeKey` first. */
export async function selectSummaries(
  { database }: AppContext,
  condition: SQL | undefined,
  timeKey: TimeKey,
  limit?: number,
): Promise<(RequestRow & RequestSummary)[]> {
  const query = database
    .select({ request: requests, payment: paymentRecords, rating: ratings })
    .from(requests)
    .leftJoin(paymentRecords, eq(paymentRecords.requestId, requests.id))
    .leftJoin(ratings, eq(ratings.requestId, requests.id))
    .where(condition)
    .orderBy(desc(requests[timeKey]), desc(requests.id));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map(({ request, payment, rating }) => ({
    ...request,
    payment,
    rating: rating && buildRating(rating),
  }));
}

async function listSummaries(
  context: AppContext,
  condition: SQL | undefined,
  timeKey: TimeKey,
  { cursor, limit }: PageQuery,
): Promise<Page<RequestSummary>> {
  const isAfterCursor = buildCursorCondition(cursor, {
    time: requests[timeKey],
    id: requests.id,
    direction: "desc",
  });
  const summaries = await selectSummaries(
    context,
    and(condition, isAfterCursor),
    timeKey,
    limit + 1,
  );
  return buildPage(summaries, limit, (summary) => ({ time: summary[timeKey], id: summary.id }));
}

export function listDriverRequests(
  context: AppContext,
  driverId: string,
  query: PageQuery,
): Promise<Page<RequestSummary>> {
  return listSummaries(context, eq(requests.driverId, driverId), "createdAt", query);
}

export function listEndedJobs(
  context: AppContext,
  professionalId: string,
  query: PageQuery,
): Promise<Page<RequestSummary>> {
  const isEndedJob = and(eq(requests.professionalId, professionalId), not(isActiveJob));
  return listSummaries(context, isEndedJob, "statusChangedAt", query);
}

/** Lists the driver's latest drop-offs, each address once. */
export async function listRecentDropoffs(
  { database }: AppContext,
  driverId: string,
): Promise<RequestLocation[]> {
  const rows = await database
    .select({ dropoff: requests.dropoff })
    .from(requests)
    .where(and(eq(requests.driverId, driverId), isNotNull(requests.dropoff)))
    .orderBy(desc(requests.createdAt), desc(requests.id))
    .limit(SCANNED_TOW_COUNT);

  const dropoffByAddress = new Map<string, RequestLocation>();
  for (const { dropoff } of rows) {
    if (dropoff && !dropoffByAddress.has(dropoff.address)) {
      dropoffByAddress.set(dropoff.address, dropoff);
    }
  }
  return [...dropoffByAddress.values()].slice(0, MAX_RECENT_DROPOFF_COUNT);
}
