import { and, eq } from "drizzle-orm";
import type { TransactionContext } from "../core/database/transaction";
import { ValidationError } from "../core/errors";
import type { DocumentKind } from "./schemas";
import { documents } from "./tables";

interface Attachment {
  kind: DocumentKind;
  documentIds: string[];
  /** The input field that is reported when an id is not an upload of this owner and kind. */
  fieldName: string;
}

/** Exempts uploads from the purge and records their order. */
export async function attachDocuments(
  { database }: TransactionContext,
  ownerId: string,
  { kind, documentIds, fieldName }: Attachment,
): Promise<void> {
  for (const [sortIndex, documentId] of documentIds.entries()) {
    const { rowCount } = await database
      .update(documents)
      .set({ isAttached: true, sortIndex })
      .where(
        and(
          eq(documents.id, documentId),
          eq(documents.ownerId, ownerId),
          eq(documents.kind, kind),
          eq(documents.isAttached, false),
        ),
      );
    if (rowCount === 0) throw new ValidationError({ [fieldName]: "invalid" });
  }
}

/** Makes `attachment` the owner's only attached documents of its kind; the purge takes the others. */
export async function replaceAttachedDocuments(
  transaction: TransactionContext,
  ownerId: string,
  attachment: Attachment,
): Promise<void> {
  await transaction.database
    .update(documents)
    .set({ isAttached: false })
    .where(and(eq(documents.ownerId, ownerId), eq(documents.kind, attachment.kind)));
  await attachDocuments(transaction, ownerId, attachment);
}
