import { z } from "zod";
import { createTextSchema, timestampSchema } from "../core/validation/common-schemas";
import { documentIdSchema } from "../documents/schemas";

const MAX_PHOTO_COUNT = 3;
const MAX_DESCRIPTION_LENGTH = 1000;

export const REPORT_CATEGORIES = [
  "overcharge",
  "no_show",
  "damage",
  "unsafe_conduct",
  "other",
] as const;
export const REPORT_OUTCOMES = ["resolved", "dismissed", "job_closed", "user_suspended"] as const;

const reportCategorySchema = z.enum(REPORT_CATEGORIES).meta({ id: "ReportCategory" });
export const reportOutcomeSchema = z.enum(REPORT_OUTCOMES).meta({ id: "ReportOutcome" });

export const reportInputSchema = z
  .object({
    category: reportCategorySchema,
    description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1),
    photoIds: z.array(documentIdSchema).max(MAX_PHOTO_COUNT).default([]),
  })
  .meta({ id: "ReportInput" });

export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportSchema = z
  .object({
    id: z.uuid(),
    requestId: z.uuid(),
    category: reportCategorySchema,
    description: z.string().nullable().meta({ description: "Null once either party is erased" }),
    photoIds: z.array(z.uuid()),
    createdAt: timestampSchema,
    outcome: reportOutcomeSchema.nullable().meta({ description: "Null while the report is open" }),
    resolutionNote: z.string().nullable(),
    resolvedAt: timestampSchema.nullable(),
  })
  .meta({ id: "ProblemReport" });
