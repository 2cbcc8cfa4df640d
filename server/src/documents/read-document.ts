import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Actor } from "../core/access";
import { NotFoundError } from "../core/errors";
import { findProfileSummary } from "../professionals/profiles";
import { type DocumentRow, documents } from "./tables";

async function canReadDocument(
  context: AppContext,
  actor: Actor,
  document: DocumentRow,
): Promise<boolean> {
  if (document.ownerId === actor.userId) return true;
  if (actor.isSuspended) return false;
  if (actor.role === "reviewer") return true;
  if (actor.role !== "driver" || document.kind !== "truck_photo" || !document.isAttached) {
    return false;
  }

  const profile = await findProfileSummary(context, document.ownerId);
  return profile?.status === "approved";
}

export async function readDocument(
  context: AppContext,
  actor: Actor,
  documentId: string,
): Promise<Buffer> {
  const [document] = await context.database
    .select()
    .from(documents)
    .where(eq(documents.id, documentId));
  if (!document || !(await canReadDocument(context, actor, document))) {
    throw new NotFoundError("Document", documentId);
  }
  return context.documentStore.read(document.storagePath);
}
