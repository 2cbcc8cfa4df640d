import { and, asc, eq } from "drizzle-orm";
import type { AppContext } from "../context";
import type { TransactionContext } from "../core/database/transaction";
import { replaceAttachedDocuments } from "../documents/attach-documents";
import type { DocumentKind } from "../documents/schemas";
import { documents } from "../documents/tables";
import type { ApplicationInput, ProfessionalProfile } from "./schemas";

export type ApplicationDocumentIds = Pick<
  ProfessionalProfile,
  "licenceDocumentId" | "vehicleDocumentId" | "truckPhotoIds"
>;

export async function getApplicationDocumentIds(
  { database }: AppContext,
  professionalId: string,
): Promise<ApplicationDocumentIds> {
  const rows = await database
    .select({ id: documents.id, kind: documents.kind })
    .from(documents)
    .where(and(eq(documents.ownerId, professionalId), eq(documents.isAttached, true)))
    .orderBy(asc(documents.sortIndex));
  const listIds = (kind: DocumentKind): string[] =>
    rows.filter((row) => row.kind === kind).map((row) => row.id);

  return {
    licenceDocumentId: listIds("licence")[0] ?? null,
    vehicleDocumentId: listIds("vehicle_doc")[0] ?? null,
    truckPhotoIds: listIds("truck_photo"),
  };
}

export async function saveApplicationDocuments(
  transaction: TransactionContext,
  professionalId: string,
  input: ApplicationInput,
): Promise<void> {
  await replaceAttachedDocuments(transaction, professionalId, {
    kind: "licence",
    documentIds: [input.licenceDocumentId],
    fieldName: "licenceDocumentId",
  });
  await replaceAttachedDocuments(transaction, professionalId, {
    kind: "vehicle_doc",
    documentIds: [input.vehicleDocumentId],
    fieldName: "vehicleDocumentId",
  });
  await replaceAttachedDocuments(transaction, professionalId, {
    kind: "truck_photo",
    documentIds: input.truckPhotoIds,
    fieldName: "truckPhotoIds",
  });
}
