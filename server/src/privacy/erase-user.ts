import { eq, inArray, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { AppContext } from "../context";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { deleteDocuments } from "../documents/documents";
import { documents } from "../documents/tables";
import { professionalProfiles } from "../professionals/tables";
import { matchReportParty } from "../reports/reports";
import { reports } from "../reports/tables";
import { eraseRequestData } from "../requests/erase-request-data";
import { matchRequestParty } from "../requests/parties";
import { requests } from "../requests/tables";
import { matchReviewSubject } from "../review/review-actions";
import { reviewActions } from "../review/tables";
import { users } from "../users/tables";
import { vehicles } from "../vehicles/tables";

/** The `users` row stays, without personal values, because the other party's history refers to it. */
async function eraseAccount({ database }: TransactionContext, userId: string): Promise<void> {
  await database
    .update(users)
    .set({ name: null, cpf: null, suspensionReason: null })
    .where(eq(users.id, userId));
  await database.delete(vehicles).where(eq(vehicles.ownerId, userId));
  await database.delete(professionalProfiles).where(eq(professionalProfiles.userId, userId));
}

/** Free text may name either party, so reports about the user lose it too. Category and outcome stay. */
async function eraseReportContent({ database }: TransactionContext, userId: string): Promise<void> {
  await database
    .update(reports)
    .set({ description: null, resolutionNote: null, photoIds: [] })
    .where(matchReportParty(userId));
}

async function eraseReviewReasons({ database }: TransactionContext, userId: string): Promise<void> {
  const requestIds = union(
    database.select({ id: requests.id }).from(requests).where(matchRequestParty(userId)),
    database.select({ id: reports.requestId }).from(reports).where(matchReportParty(userId)),
  );
  await database
    .update(reviewActions)
    .set({ reason: null })
    .where(matchReviewSubject({ type: "user", id: userId }));
  await database
    .update(reviewActions)
    .set({ reason: null })
    .where(inArray(reviewActions.requestId, requestIds));
}

async function erasePhotos(context: AppContext, userId: string): Promise<void> {
  const receivedReports = await context.database
    .select({ photoIds: reports.photoIds })
    .from(reports)
    .where(eq(reports.reportedUserId, userId));
  const reportPhotoIds = receivedReports.flatMap((report) => report.photoIds);
  await deleteDocuments(context, inArray(documents.id, reportPhotoIds));
  await deleteDocuments(context, eq(documents.ownerId, userId));
}

export async function eraseUser(context: AppContext, userId: string): Promise<void> {
  // The photos go first: after a failure, the retry needs the reports to find them again.
  await erasePhotos(context, userId);
  await runInTransaction(context, async (transaction) => {
    // Erasures run one at a time, because those of a job's two parties change the same rows.
    await transaction.database.execute(sql`select pg_advisory_xact_lock(hashtext('erase_user'))`);
    await eraseAccount(transaction, userId);
    await eraseRequestData(transaction, userId);
    await eraseReportContent(transaction, userId);
    await eraseReviewReasons(transaction, userId);
  });
}
