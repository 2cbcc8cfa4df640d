import { z } from "zod";
import { timestampSchema } from "../core/validation/common-schemas";

export const DOCUMENT_KINDS = ["licence", "vehicle_doc", "truck_photo", "report_photo"] as const;
const documentKindSchema = z.enum(DOCUMENT_KINDS).meta({ id: "DocumentKind" });
export type DocumentKind = z.infer<typeof documentKindSchema>;

export const documentSchema = z
  .object({ id: z.uuid(), kind: documentKindSchema, createdAt: timestampSchema })
  .meta({ id: "UploadedDocument" });

export const documentInputSchema = z.object({ kind: documentKindSchema, file: z.file() });
export type DocumentInput = z.infer<typeof documentInputSchema>;

/** Lowercased, so that it compares equal to the id that PostgreSQL returns. */
export const documentIdSchema = z.uuid().toLowerCase();
