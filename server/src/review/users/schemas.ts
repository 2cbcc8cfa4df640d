import { z } from "zod";
import { pageQuerySchema } from "../../core/http/pagination";
import { createTextSchema, timestampSchema } from "../../core/validation/common-schemas";
import { professionalProfileSchema } from "../../professionals/schemas";
import { userSchema } from "../../users/schemas";
import { reviewedJobSchema } from "../jobs/schemas";
import { reviewActionSchema } from "../review-actions";

export const userSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(100).default(""),
});
export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;

export const userSummarySchema = z
  .object({
    ...userSchema.shape,
    legalName: z.string().nullable(),
    deletionRequestedAt: timestampSchema.nullable(),
  })
  .meta({ id: "UserSummary" });

export type UserSummary = z.infer<typeof userSummarySchema>;

export const userDetailSchema = z
  .object({
    user: userSummarySchema,
    profile: professionalProfileSchema
      .pick({
        status: true,
        taxId: true,
        truckType: true,
        truckPlate: true,
        baseCity: true,
        ratingAverage: true,
        ratingCount: true,
      })
      .nullable(),
    activeJob: reviewedJobSchema.nullable(),
    pastJobs: z.array(reviewedJobSchema).meta({ description: "The latest ones, newest first" }),
    actions: z.array(reviewActionSchema),
  })
  .meta({ id: "UserDetail" });

export type UserDetail = z.infer<typeof userDetailSchema>;
