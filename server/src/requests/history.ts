import { and, desc, eq, isNotNull, not, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { definePreparedQuery } from "../core/database/prepared-query";
import { buildPage, type Page, type PageQuery } from "../core/http/pagination";
import { paymentFields } from "../payments/payments";
import { paymentRecords } from "../payments/tables";
import { buildRating, storedRatingFields } from "../ratings/save-rating";
import { ratings } from "../ratings/tables";
import type { RequestLocation } from "./locations";
import type { RequestSummary } from "./schemas";
import { isActiveJob, type RequestRow, requests } from "./tables";

const MAX_RECENT_DROPOFF_COUNT = 5;
const SCANNED_TOW_COUNT = 50;

/** Sorts after every row, so that the first page needs no query of its own. */
const FIRST_PAGE_CURSOR = { time: "infinity", id: "ffffffff-ffff-ffff-ffff-ffffffffffff" };

const requestFields = {
  id: requests.id,
  service: requests.service,
  status: requests.status,
  vehicle: requests.vehicle,
  pickup: requests.pickup,
  dropoff: requests.dropoff,
  routeKm: requests.routeKm,
  rolls: requests.rolls,
  wheelPosition: requests.wheelPosition,
  notes: requests.notes,
  priceCents: requests.priceCents,
  cancelledBy: requests.cancelledBy,
  createdAt: requests.createdAt,
  statusChangedAt: requests.statusChangedAt,
};

type ListedRequest = RequestSummary & Pick<RequestRow, keyof typeof requestFields>;

type SummaryLister = (
  context: AppContext,
  userId: string,
  query: PageQuery,
) => Promise<Page<ListedRequest>>;

/** Lists the requests that match `condition`, latest by `timeKey` first. */
function defineSummaryLister(
  name: string,
  condition: SQL | undefined,
  timeKey: "createdAt" | "statusChangedAt",
): SummaryLister {
  const time = requests[timeKey];
  const isAfterCursor = sql`(${time}, ${requests.id}) < (${sql.placeholder("time")}, ${sql.placeholder("id")})`;
  const selectRows = definePreparedQuery(name, (database) =>
    database
      .select({ request: requestFields, payment: paymentFields, rating: storedRatingFields })
      .from(requests)
      .leftJoin(paymentRecords, eq(paymentRecords.requestId, requests.id))
      .leftJoin(ratings, eq(ratings.requestId, requests.id))
      .where(and(condition, isAfterCursor))
      .orderBy(desc(time), desc(requests.id))
      .limit(sql.placeholder("limit")),
  );

  return async ({ database }, userId, { cursor, limit }) => {
    const rows = await selectRows(database, {
      ...(cursor ?? FIRST_PAGE_CURSOR),
      userId,
      limit: limit + 1,
    });
    const summaries = rows.map(({ request, payment, rating }) => ({
      ...request,
      payment,
      rating: rating && buildRating(rating),
    }));
    return buildPage(summaries, limit, (summary) => ({ time: summary[timeKey], id: summary.id }));
  };
}

export const listDriverRequests = defineSummaryLister(
  "select_driver_requests",
  eq(requests.driverId, sql.placeholder("userId")),
  "createdAt",
);

export const listEndedJobs = defineSummaryLister(
  "select_ended_jobs",
  and(eq(requests.professionalId, sql.placeholder("userId")), not(isActiveJob)),
  "statusChangedAt",
);

export const listAllJobs = defineSummaryLister(
  "select_all_jobs",
  eq(requests.professionalId, sql.placeholder("userId")),
  "statusChangedAt",
);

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
