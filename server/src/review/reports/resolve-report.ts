import { and, eq, isNull } from "drizzle-orm";
import type { AppContext } from "../../context";
import { runInTransaction, type TransactionContext } from "../../core/database/transaction";
import { ApiError, ValidationError } from "../../core/errors";
import { reports } from "../../reports/tables";
import { lockRequest } from "../../requests/locking";
import { closeJobAsReviewer } from "../jobs/close-job";
import { notifyDecision } from "../notify-decision";
import { recordReviewAction } from "../review-actions";
import { suspendUser } from "../users/suspension";
import { getReportSummary } from "./report-summaries";
import type { ReportSummary, ResolutionInput } from "./schemas";

function createAlreadyResolvedError(reportId: string): ApiError {
  return new ApiError("report_already_resolved", `Report ${reportId} is already resolved`);
}

/** After a professional cancels, the request may belong to another, whom the report does not concern. */
async function assertSameProfessional(
  transaction: TransactionContext,
  { requestId, reporter, reportedUser }: ReportSummary,
): Promise<void> {
  const { professionalId } = await lockRequest(transaction, requestId);
  if (professionalId !== reporter.id && professionalId !== reportedUser.id) {
    throw new ApiError("job_not_active", `The report's professional has left request ${requestId}`);
  }
}

async function applyOutcome(
  transaction: TransactionContext,
  reviewerId: string,
  report: ReportSummary,
  { outcome, note, suspensionReason }: ResolutionInput,
): Promise<void> {
  if (outcome === "job_closed") {
    await assertSameProfessional(transaction, report);
    await closeJobAsReviewer(transaction, reviewerId, report.requestId, note);
  }
  if (outcome === "user_suspended") {
    if (!suspensionReason) throw new ValidationError({ suspensionReason: "required" });
    await suspendUser(transaction, reviewerId, report.reportedUser.id, suspensionReason);
  }
}

export function resolveReport(
  context: AppContext,
  reviewerId: string,
  reportId: string,
  input: ResolutionInput,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const report = await getReportSummary(transaction, reportId);
    const { id, requestId } = report;
    if (report.outcome !== null) throw createAlreadyResolvedError(id);
    await applyOutcome(transaction, reviewerId, report, input);

    // The report is locked after the user and the request. A simultaneous resolution rolls back here.
    const { rowCount } = await transaction.database
      .update(reports)
      .set({
        outcome: input.outcome,
        resolutionNote: input.note,
        resolvedAt: transaction.clock.now(),
      })
      .where(and(eq(reports.id, id), isNull(reports.outcome)));
    if (rowCount === 0) throw createAlreadyResolvedError(id);

    await recordReviewAction(transaction, {
      reviewerId,
      kind: "report_resolved",
      subject: { type: "report", id },
      requestId,
      reason: input.note,
    });
    await notifyDecision(transaction, report.reporter.id, { kind: "report_outcome", requestId });
  });
}
