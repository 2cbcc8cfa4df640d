import { z } from "zod";
import { timestampSchema } from "../core/validation/common-schemas";
import { priceBreakdownSchema } from "../matching/schemas";
import { offerProfessionalSchema } from "../offers/schemas";
import { paymentMethodSchema, paymentSchema } from "../payments/schemas";
import { serviceSchema } from "../professionals/catalog";
import { ratingSchema } from "../ratings/schemas";
import { roadRouteSchema } from "../routing/route-calculator";
import { trackingSchema } from "../tracking/schemas";
import { roleSchema } from "../users/schemas";
import { vehicleSnapshotSchema } from "../vehicles/schemas";
import { wheelPositionSchema } from "./input-schemas";
import { requestLocationSchema } from "./locations";
import { requestStatusSchema } from "./state-machine";
import { timelineEntrySchema } from "./timeline";

const activeJobTextSchema = z
  .string()
  .nullable()
  .meta({ description: "Null unless the job is active" });

const summaryShape = {
  id: z.uuid(),
  service: serviceSchema,
  status: requestStatusSchema,
  vehicle: vehicleSnapshotSchema.nullable(),
  pickup: requestLocationSchema.nullable(),
  dropoff: requestLocationSchema.nullable(),
  routeKm: z.number().nullable(),
  priceCents: z.int().nullable(),
  cancelledBy: roleSchema.nullable(),
  payment: paymentSchema.nullable(),
  rating: ratingSchema.nullable(),
  createdAt: timestampSchema,
  statusChangedAt: timestampSchema,
};

export const requestSummarySchema = z.object(summaryShape).meta({
  id: "RequestSummary",
  description: "vehicle, pickup and dropoff are null once the driver's account is erased",
});

/** What both parties see of a request. */
const sharedViewSchema = z.object({
  ...summaryShape,
  version: z.int().meta({ description: "Increases with every change of status" }),
  rolls: z.boolean().nullable(),
  wheelPosition: wheelPositionSchema.nullable(),
  notes: z.string().nullable(),
  route: roadRouteSchema.nullable(),
  timeline: z.array(timelineEntrySchema),
  tracking: trackingSchema.nullable(),
  paymentMethods: z.array(paymentMethodSchema).meta({ description: "Those of the hired offer" }),
  pixPayload: activeJobTextSchema,
  closableAt: timestampSchema
    .nullable()
    .meta({ description: "From when the viewer may close the job as stalled" }),
});

const hiredProfessionalSchema = z
  .object({ ...offerProfessionalSchema.shape, truckPlate: z.string(), phone: activeJobTextSchema })
  .meta({ id: "HiredProfessional" });

export const serviceRequestSchema = sharedViewSchema
  .extend({
    vehicle: vehicleSnapshotSchema,
    pickup: requestLocationSchema,
    searchRadiusKm: z.int(),
    nextSearchRadiusKm: z.int().nullable(),
    searchExpiresAt: timestampSchema,
    hiredOfferId: z.uuid().nullable(),
    professional: hiredProfessionalSchema.nullable(),
  })
  .meta({ id: "ServiceRequest", description: "A request as its driver sees it" });

export const jobSchema = sharedViewSchema
  .extend({
    priceCents: z.int(),
    priceBreakdown: priceBreakdownSchema,
    driver: z.object({ name: z.string().nullable(), phone: activeJobTextSchema }),
  })
  .meta({ id: "Job", description: "A request as its hired professional sees it" });

export type RequestSummary = z.infer<typeof requestSummarySchema>;
export type SharedView = z.infer<typeof sharedViewSchema>;
export type ServiceRequest = z.infer<typeof serviceRequestSchema>;
export type JobView = z.infer<typeof jobSchema>;
