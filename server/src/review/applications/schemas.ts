import { z } from "zod";
import { createPageSchema } from "../../core/http/pagination";
import { professionalProfileSchema } from "../../professionals/schemas";
import { reviewActionSchema } from "../review-actions";
import { reasonSchema } from "../schemas";
import { userSummarySchema } from "../users/schemas";

const applicationSummarySchema = professionalProfileSchema
  .pick({
    id: true,
    legalName: true,
    truckType: true,
    truckPlate: true,
    services: true,
    baseCity: true,
    submittedAt: true,
  })
  .meta({ id: "ApplicationSummary" });

export const applicationPageSchema = createPageSchema(applicationSummarySchema).extend({
  totalCount: z.int(),
});
export type ApplicationPage = z.infer<typeof applicationPageSchema>;

const duplicateWarningSchema = z
  .object({ field: z.enum(["taxId", "truckPlate"]), user: userSummarySchema })
  .meta({ id: "DuplicateWarning", description: "Another account has the same CPF, CNPJ or plate" });

export type DuplicateWarning = z.infer<typeof duplicateWarningSchema>;

export const applicationDetailSchema = z
  .object({
    user: userSummarySchema,
    profile: professionalProfileSchema.omit({ pixKey: true }).meta({ id: "ReviewedProfile" }),
    duplicates: z.array(duplicateWarningSchema),
    actions: z.array(reviewActionSchema),
  })
  .meta({ id: "ApplicationDetail" });

export type ApplicationDetail = z.infer<typeof applicationDetailSchema>;

export const approvalInputSchema = z.object({
  version: z
    .int()
    .meta({ description: "profile.version of the application that the reviewer saw" }),
});

export const rejectionInputSchema = approvalInputSchema.extend({ reason: reasonSchema });
