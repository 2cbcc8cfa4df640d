import { asc, desc, eq } from "drizzle-orm";
import { sessions } from "../auth/tables";
import type { AppContext } from "../context";
import { documents } from "../documents/tables";
import { findProfile } from "../professionals/profiles";
import { pushTokens } from "../push/tables";
import { reports } from "../reports/tables";
import { exportRequestData } from "../requests/export-request-data";
import { requests } from "../requests/tables";
import { matchReviewSubject } from "../review/review-actions";
import { reviewActions } from "../review/tables";
import { shareLinks } from "../sharing/tables";
import { getUser } from "../users/users";
import { listVehicles } from "../vehicles/vehicles";
import type { DataExport } from "./schemas";

// Keeps the file small enough for a phone to hold in memory.
const MAX_EMBEDDED_IMAGE_COUNT = 30;

/** Lists every upload, and embeds the images of the application and then of the latest reports. */
async function exportDocuments(
  { database, documentStore }: AppContext,
  userId: string,
): Promise<DataExport["documents"]> {
  const rows = await database
    .select()
    .from(documents)
    .where(eq(documents.ownerId, userId))
    .orderBy(desc(documents.isAttached), asc(documents.kind), desc(documents.createdAt));

  return Promise.all(
    rows.map(async (document, index) => {
      if (!document.isAttached || index >= MAX_EMBEDDED_IMAGE_COUNT) {
        return { ...document, dataUrl: null };
      }
      const content = await documentStore.read(document.storagePath);
      return { ...document, dataUrl: `data:image/jpeg;base64,${content.toString("base64")}` };
    }),
  );
}

function exportSessions({ database }: AppContext, userId: string): Promise<DataExport["sessions"]> {
  return database
    .select({
      createdAt: sessions.createdAt,
      expiresAt: sessions.expiresAt,
      pushToken: pushTokens.token,
      platform: pushTokens.platform,
    })
    .from(sessions)
    .leftJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .where(eq(sessions.userId, userId));
}

function exportShareLinks(
  { database }: AppContext,
  userId: string,
): Promise<DataExport["shareLinks"]> {
  return database
    .select({ requestId: shareLinks.requestId, createdAt: shareLinks.createdAt })
    .from(shareLinks)
    .innerJoin(requests, eq(requests.id, shareLinks.requestId))
    .where(eq(requests.driverId, userId));
}

/** The reason for closing a job is left out, because it may name the other party. */
async function exportReceivedActions(
  { database }: AppContext,
  userId: string,
): Promise<DataExport["reviewActionsReceived"]> {
  const actions = await database
    .select()
    .from(reviewActions)
    .where(matchReviewSubject({ type: "user", id: userId }))
    .orderBy(asc(reviewActions.id));
  return actions.map((action) =>
    action.kind === "job_closed" ? { ...action, reason: null } : action,
  );
}

export async function exportUserData(context: AppContext, userId: string): Promise<DataExport> {
  const { database, clock } = context;
  return {
    exportedAt: clock.now(),
    user: await getUser(context, userId),
    sessions: await exportSessions(context, userId),
    vehicles: await listVehicles(context, userId),
    professionalProfile: await findProfile(context, userId),
    ...(await exportRequestData(context, userId)),
    shareLinks: await exportShareLinks(context, userId),
    reportsFiled: await database.select().from(reports).where(eq(reports.reporterId, userId)),
    reportsReceived: await database
      .select()
      .from(reports)
      .where(eq(reports.reportedUserId, userId)),
    reviewActionsReceived: await exportReceivedActions(context, userId),
    reviewActionsTaken: await database
      .select()
      .from(reviewActions)
      .where(eq(reviewActions.reviewerId, userId)),
    documents: await exportDocuments(context, userId),
  };
}
