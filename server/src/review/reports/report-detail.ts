import { and, asc, eq, inArray } from "drizzle-orm";
import type { AppContext } from "../../context";
import type { Coordinates } from "../../core/coordinates";
import { paymentRecords } from "../../payments/tables";
import { listTimeline } from "../../requests/timeline";
import { simplifyLine } from "../../routing/geometry/polyline";
import { locationPings } from "../../tracking/tables";
import { getReviewedJob } from "../jobs/jobs";
import { listReviewActions } from "../review-actions";
import { getPartyHistory } from "./party-history";
import { getReportSummary } from "./report-summaries";
import type { ReportDetail, ReportSummary } from "./schemas";

const MAX_ROUTE_POINT_COUNT = 500;

async function getDrivenRoute(
  { database }: AppContext,
  { requestId, reporter, reportedUser }: ReportSummary,
): Promise<Coordinates[]> {
  const pings = await database
    .select({ position: locationPings.position })
    .from(locationPings)
    .where(
      and(
        eq(locationPings.requestId, requestId),
        inArray(locationPings.professionalId, [reporter.id, reportedUser.id]),
      ),
    )
    .orderBy(asc(locationPings.at), asc(locationPings.id));
  return simplifyLine(
    pings.map((ping) => ping.position),
    MAX_ROUTE_POINT_COUNT,
  );
}

export async function getReportDetail(
  context: AppContext,
  reportId: string,
): Promise<ReportDetail> {
  const report = await getReportSummary(context, reportId);
  const { id, requestId } = report;
  const [payment] = await context.database
    .select()
    .from(paymentRecords)
    .where(eq(paymentRecords.requestId, requestId));
  return {
    report,
    job: await getReviewedJob(context, requestId),
    paymentMethod: payment?.method ?? null,
    timeline: await listTimeline(context, requestId),
    drivenRoute: await getDrivenRoute(context, report),
    reporter: await getPartyHistory(context, report.reporter.id, id),
    reportedUser: await getPartyHistory(context, report.reportedUser.id, id),
    actions: await listReviewActions(context, { type: "report", id }),
  };
}
