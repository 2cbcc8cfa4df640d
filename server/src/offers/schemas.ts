import { z } from "zod";
import { createPageSchema } from "../core/http/pagination";
import { timestampSchema } from "../core/validation/common-schemas";
import { truckTypeSchema } from "../professionals/catalog";
import { offerStatusEnum } from "./tables";

export const offerProfessionalSchema = z
  .object({
    id: z.uuid(),
    legalName: z.string(),
    truckType: truckTypeSchema,
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
  })
  .meta({ id: "OfferProfessional" });

export const sentOfferSchema = z
  .object({
    id: z.uuid(),
    requestId: z.uuid(),
    status: z.enum(offerStatusEnum.enumValues),
    priceCents: z.int(),
    acceptsCard: z.boolean(),
    acceptsPix: z.boolean(),
    isInstant: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "SentOffer", description: "An offer as its professional sees it" });

export const offerSchema = z
  .object({
    ...sentOfferSchema.shape,
    etaMin: z.int(),
    distanceKm: z.number(),
    professional: offerProfessionalSchema,
  })
  .meta({ id: "Offer" });

export const offerListSchema = createPageSchema(offerSchema)
  .extend({ notifiedCount: z.int(), answeredCount: z.int() })
  .meta({ id: "OfferList" });

export type Offer = z.infer<typeof offerSchema>;
export type OfferList = z.infer<typeof offerListSchema>;
