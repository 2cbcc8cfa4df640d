import { z } from "zod";

const photoSchema = z.object({
  /** The file on this device; null once it is uploaded. */
  uri: z.string().nullable(),
  /** Null until the upload succeeds. */
  documentId: z.string().nullable(),
});

export type Photo = z.infer<typeof photoSchema>;

/** Converts the value of a PhotoField to document ids. It fails while an upload is unfinished. */
export const photoIdsSchema = z
  .array(photoSchema)
  .refine((photos) => photos.every(({ documentId }) => documentId !== null), "upload_unfinished")
  .transform((photos) => photos.flatMap(({ documentId }) => documentId ?? []));

export function createUploadedPhoto(documentId: string): Photo {
  return { uri: null, documentId };
}
