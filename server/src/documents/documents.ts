import { randomUUID } from "node:crypto";
import { and, eq, gt, type SQL } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { getSingleRow } from "../core/database/client";
import { runInTransaction } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { lockUser } from "../users/locking";
import { reencodeImage } from "./reencode-image";
import type { DocumentInput } from "./schemas";
import { type DocumentRow, documents } from "./tables";

/** Together with the purge of unattached uploads, this bounds what one user can store. */
export const MAX_DAILY_UPLOAD_COUNT = 30;

async function assertUploadQuota({ database, clock }: AppContext, ownerId: string): Promise<void> {
  const windowStart = addMilliseconds(clock.now(), -DAY_MS);
  const uploadCount = await database.$count(
    documents,
    and(eq(documents.ownerId, ownerId), gt(documents.createdAt, windowStart)),
  );
  if (uploadCount >= MAX_DAILY_UPLOAD_COUNT) {
    throw new ApiError(
      "upload_limit_reached",
      `A user can upload at most ${MAX_DAILY_UPLOAD_COUNT} files in 24 hours`,
    );
  }
}

export async function createDocument(
  context: AppContext,
  ownerId: string,
  { kind, file }: DocumentInput,
): Promise<DocumentRow> {
  // This check saves the decoding; the one under the lock is exact for parallel uploads.
  await assertUploadQuota(context, ownerId);
  const content = await reencodeImage(Buffer.from(await file.arrayBuffer()));

  const id = randomUUID();
  const storagePath = `${id.slice(0, 2)}/${id}.jpg`;
  const document = await runInTransaction(context, async (transaction) => {
    await lockUser(transaction, ownerId);
    await assertUploadQuota(transaction, ownerId);
    return getSingleRow(
      await transaction.database
        .insert(documents)
        .values({ id, ownerId, kind, storagePath, createdAt: context.clock.now() })
        .returning(),
    );
  });
  // The row commits first, so that the purge and the erasure know of every stored file.
  await context.documentStore.write(storagePath, content);
  return document;
}

/** A row's deletion commits after its file is removed, so a failed run can be repeated. */
export async function deleteDocuments(context: AppContext, condition: SQL): Promise<void> {
  const candidates = await context.database
    .select({ id: documents.id })
    .from(documents)
    .where(condition);
  for (const { id } of candidates) {
    await runInTransaction(context, async ({ database, documentStore }) => {
      const [deleted] = await database
        .delete(documents)
        .where(and(eq(documents.id, id), condition))
        .returning();
      if (deleted) await documentStore.remove(deleted.storagePath);
    });
  }
}
