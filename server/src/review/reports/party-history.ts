import { and, desc, eq, ne, or } from "drizzle-orm";
import type { AppContext } from "../../context";
import { matchReportParty } from "../../reports/reports";
import { reports } from "../../reports/tables";
import { requests, requestTransitions } from "../../requests/tables";
import { getUserSummary } from "../users/user-summaries";
import { listReportSummaries } from "./report-summaries";
import type { PartyHistory } from "./schemas";

const LISTED_ITEM_COUNT = 10;

async function getCancellations(
  { database }: AppContext,
  userId: string,
): Promise<Pick<PartyHistory, "cancellations" | "cancellationCount">> {
  const { requestId, actorId, actorRole, status, reason, at } = requestTransitions;
  // A professional's cancellation returns the request to `searching`.
  const isCancellation = and(
    eq(actorId, userId),
    or(eq(status, "cancelled"), and(eq(status, "searching"), eq(actorRole, "professional"))),
  );
  return {
    cancellationCount: await database.$count(requestTransitions, isCancellation),
    cancellations: await database
      .select({ requestId, service: requests.service, reason, at })
      .from(requestTransitions)
      .innerJoin(requests, eq(requests.id, requestId))
      .where(isCancellation)
      .orderBy(desc(at))
      .limit(LISTED_ITEM_COUNT),
  };
}

/** The reports other than `reportId`, and the cancellations, of one party to that report. */
export async function getPartyHistory(
  context: AppContext,
  userId: string,
  reportId: string,
): Promise<PartyHistory> {
  const isOtherReport = ne(reports.id, reportId);
  return {
    user: await getUserSummary(context, userId),
    receivedReportCount: await context.database.$count(
      reports,
      and(eq(reports.reportedUserId, userId), isOtherReport),
    ),
    otherReports: await listReportSummaries(context, and(matchReportParty(userId), isOtherReport), {
      direction: "desc",
      limit: LISTED_ITEM_COUNT,
    }),
    ...(await getCancellations(context, userId)),
  };
}
