import { and, asc, desc, eq, isNotNull, isNull, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { AppContext } from "../../context";
import { NotFoundError } from "../../core/errors";
import { buildCursorCondition, buildPage } from "../../core/http/pagination";
import { reports } from "../../reports/tables";
import { requests } from "../../requests/tables";
import { users } from "../../users/tables";
import type { ReportPage, ReportQuery, ReportSummary } from "./schemas";

const reporters = alias(users, "reporters");
const reportedUsers = alias(users, "reported_users");

export async function listReportSummaries(
  { database }: AppContext,
  condition: SQL | undefined,
  { direction, limit }: { direction: "asc" | "desc"; limit: number },
): Promise<ReportSummary[]> {
  const sortBy = direction === "asc" ? asc : desc;
  const rows = await database
    .select({
      report: reports,
      service: requests.service,
      reporter: { id: reporters.id, role: reporters.role, name: reporters.name },
      reportedUser: { id: reportedUsers.id, role: reportedUsers.role, name: reportedUsers.name },
    })
    .from(reports)
    .innerJoin(requests, eq(requests.id, reports.requestId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(reportedUsers, eq(reportedUsers.id, reports.reportedUserId))
    .where(condition)
    .orderBy(sortBy(reports.createdAt), sortBy(reports.id))
    .limit(limit);
  return rows.map(({ report, ...joinedFields }) => ({ ...report, ...joinedFields }));
}

export async function getReportSummary(
  context: AppContext,
  reportId: string,
): Promise<ReportSummary> {
  const [report] = await listReportSummaries(context, eq(reports.id, reportId), {
    direction: "asc",
    limit: 1,
  });
  if (!report) throw new NotFoundError("Report", reportId);
  return report;
}

/** Open reports come oldest first, as a queue; resolved ones newest first. */
export async function listReports(
  context: AppContext,
  { status, cursor, limit }: ReportQuery,
): Promise<ReportPage> {
  const isOpen = isNull(reports.outcome);
  const direction = status === "open" ? "asc" : "desc";
  const condition = and(
    status === "open" ? isOpen : isNotNull(reports.outcome),
    buildCursorCondition(cursor, { time: reports.createdAt, id: reports.id, direction }),
  );
  const rows = await listReportSummaries(context, condition, { direction, limit: limit + 1 });
  return {
    ...buildPage(rows, limit, (report) => ({ time: report.createdAt, id: report.id })),
    openCount: await context.database.$count(reports, isOpen),
  };
}
