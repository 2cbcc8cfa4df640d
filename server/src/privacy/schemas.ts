import { z } from "zod";
import { timestampSchema } from "../core/validation/common-schemas";
import { documentSchema } from "../documents/schemas";
import { professionalProfileSchema } from "../professionals/schemas";
import { reportSchema } from "../reports/schemas";
import { requestDataExportSchema } from "../requests/export-request-data";
import { reviewActionSchema } from "../review/review-actions";
import { userSchema } from "../users/schemas";
import { vehicleSchema } from "../vehicles/schemas";

/** Parsing with it removes other people's names and text from the rows of exportUserData. */
export const dataExportSchema = z
  .object({
    exportedAt: timestampSchema,
    user: userSchema,
    sessions: z.array(
      z.object({
        createdAt: timestampSchema,
        expiresAt: timestampSchema,
        pushToken: z.string().nullable(),
        platform: z.string().nullable(),
      }),
    ),
    vehicles: z.array(vehicleSchema),
    professionalProfile: professionalProfileSchema.nullable(),
    ...requestDataExportSchema.shape,
    shareLinks: z.array(z.object({ requestId: z.uuid(), createdAt: timestampSchema })),
    reportsFiled: z.array(reportSchema),
    reportsReceived: z.array(reportSchema.pick({ category: true, outcome: true, createdAt: true })),
    reviewActionsReceived: z.array(
      reviewActionSchema.pick({ kind: true, reason: true, createdAt: true }),
    ),
    reviewActionsTaken: z.array(reviewActionSchema.pick({ kind: true, createdAt: true })),
    documents: z.array(z.object({ ...documentSchema.shape, dataUrl: z.string().nullable() })),
  })
  .meta({ id: "DataExport" });

export type DataExport = z.input<typeof dataExportSchema>;
