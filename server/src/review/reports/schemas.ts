import { z } from "zod";
import { coordinatesSchema } from "../../core/coordinates";
import { createPageSchema, pageQuerySchema } from "../../core/http/pagination";
import { timestampSchema } from "../../core/validation/common-schemas";
import { paymentMethodSchema } from "../../payments/schemas";
import { serviceSchema } from "../../professionals/catalog";
import { reportOutcomeSchema, reportSchema } from "../../reports/schemas";
import { timelineEntrySchema } from "../../requests/timeline";
import { partySchema, reviewedJobSchema } from "../jobs/schemas";
import { reviewActionSchema } from "../review-actions";
import { reasonSchema } from "../schemas";
import { userSummarySchema } from "../users/schemas";

export const reportQuerySchema = pageQuerySchema.extend({
  status: z.enum(["open", "resolved"]).default("open"),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

const reportSummarySchema = z
  .object({
    ...reportSchema.shape,
    service: serviceSchema,
    priceCents: z.int().meta({ description: "The price that the two parties agreed" }),
    reporter: partySchema,
    reportedUser: partySchema,
  })
  .meta({ id: "ReportSummary" });

export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportPageSchema = createPageSchema(reportSummarySchema).extend({
  openCount: z.int(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;

const partyHistorySchema = z
  .object({
    user: userSummarySchema,
    receivedReportCount: z.int().meta({ description: "Other reports about this user" }),
    otherReports: z
      .array(reportSummarySchema)
      .meta({ description: "The latest by or about this user" }),
    cancellationCount: z.int(),
    cancellations: z
      .array(
        z.object({
          requestId: z.uuid(),
          service: serviceSchema,
          reason: z.string().nullable(),
          at: timestampSchema,
        }),
      )
      .meta({ description: "The latest by this user" }),
  })
  .meta({ id: "PartyHistory" });

export type PartyHistory = z.infer<typeof partyHistorySchema>;

export const reportDetailSchema = z
  .object({
    report: reportSummarySchema,
    job: reviewedJobSchema,
    paymentMethod: paymentMethodSchema.nullable(),
    timeline: z.array(timelineEntrySchema),
    drivenRoute: z.array(coordinatesSchema),
    reporter: partyHistorySchema,
    reportedUser: partyHistorySchema,
    actions: z.array(reviewActionSchema),
  })
  .meta({ id: "ReportDetail" });

export type ReportDetail = z.infer<typeof reportDetailSchema>;

export const resolutionInputSchema = z
  .object({
    outcome: reportOutcomeSchema,
    note: reasonSchema.meta({
      description: "Shown to the reporter; with job_closed, to both parties",
    }),
    suspensionReason: reasonSchema
      .optional()
      .meta({ description: "Required with user_suspended; shown to the reported user" }),
  })
  .meta({ id: "ResolutionInput" });

export type ResolutionInput = z.infer<typeof resolutionInputSchema>;
