import { isDeepStrictEqual } from "node:util";
import { and, desc, eq, or, type SQL } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { runInTransaction } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import {
  buildCursorCondition,
  buildPage,
  type Page,
  type PageQuery,
} from "../core/http/pagination";
import { attachDocuments } from "../documents/attach-documents";
import { getPartyRequest } from "../requests/find-requests";
import { enqueueReviewMail } from "../review/review-mail";
import { lockUser } from "../users/locking";
import type { ReportInput } from "./schemas";
import { type ReportRow, reports } from "./tables";

export const MAX_REPORT_COUNT_PER_JOB = 5;

export function matchReportParty(userId: string): SQL | undefined {
  return or(eq(reports.reporterId, userId), eq(reports.reportedUserId, userId));
}

async function getReportedJob(
  context: AppContext,
  reporterId: string,
  requestId: string,
): Promise<Pick<ReportRow, "requestId" | "reportedUserId" | "priceCents">> {
  const { driverId, professionalId, priceCents } = await getPartyRequest(
    context,
    reporterId,
    requestId,
  );
  if (professionalId === null || priceCents === null) {
    throw new ApiError("report_not_allowed", `Request ${requestId} has no hired professional`);
  }
  return {
    requestId,
    priceCents,
    reportedUserId: reporterId === driverId ? professionalId : driverId,
  };
}

function hasSameContent(
  { category, description, photoIds }: ReportRow,
  input: ReportInput,
): boolean {
  return isDeepStrictEqual({ category, description, photoIds }, input);
}

/** Repeating `input` for the same request returns the first report, so a client can retry. */
export function createReport(
  context: AppContext,
  reporterId: string,
  requestId: string,
  input: ReportInput,
): Promise<ReportRow> {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await lockUser(transaction, reporterId);
    const job = await getReportedJob(transaction, reporterId, requestId);

    const earlierReports = await database
      .select()
      .from(reports)
      .where(and(eq(reports.requestId, requestId), eq(reports.reporterId, reporterId)));
    const duplicate = earlierReports.find((report) => hasSameContent(report, input));
    if (duplicate) return duplicate;
    if (earlierReports.length >= MAX_REPORT_COUNT_PER_JOB) {
      throw new ApiError(
        "report_not_allowed",
        `A user can file at most ${MAX_REPORT_COUNT_PER_JOB} reports for one request`,
      );
    }

    await attachDocuments(transaction, reporterId, {
      kind: "report_photo",
      documentIds: input.photoIds,
      fieldName: "photoIds",
    });
    await enqueueReviewMail(transaction, "report");
    return getSingleRow(
      await database
        .insert(reports)
        .values({ ...input, ...job, reporterId, createdAt: clock.now() })
        .returning(),
    );
  });
}

export async function listOwnReports(
  { database }: AppContext,
  reporterId: string,
  { requestId, cursor, limit }: PageQuery & { requestId?: string },
): Promise<Page<ReportRow>> {
  const rows = await database
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.reporterId, reporterId),
        requestId ? eq(reports.requestId, requestId) : undefined,
        buildCursorCondition(cursor, {
          time: reports.createdAt,
          id: reports.id,
          direction: "desc",
        }),
      ),
    )
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(limit + 1);
  return buildPage(rows, limit, (report) => ({ time: report.createdAt, id: report.id }));
}
