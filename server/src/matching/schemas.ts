import { z } from "zod";
import { timestampSchema } from "../core/validation/common-schemas";
import { sentOfferSchema } from "../offers/schemas";
import { serviceSchema } from "../professionals/catalog";
import { wheelPositionSchema } from "../requests/input-schemas";
import { approximateLocationSchema } from "../requests/locations";
import { roadRouteSchema } from "../routing/route-calculator";
import { vehicleSnapshotSchema } from "../vehicles/schemas";

export const priceBreakdownSchema = z
  .object({ baseFeeCents: z.int(), perKmCents: z.int(), heavySurchargeCents: z.int() })
  .meta({ id: "PriceBreakdown", description: "A rate that does not apply to the request is 0" });

export const incomingRequestSchema = z
  .object({
    requestId: z.uuid(),
    service: serviceSchema,
    vehicle: vehicleSnapshotSchema.omit({ plate: true }),
    rolls: z.boolean().nullable(),
    wheelPosition: wheelPositionSchema.nullable(),
    pickup: approximateLocationSchema,
    dropoff: approximateLocationSchema.nullable(),
    route: roadRouteSchema.nullable(),
    distanceKm: z.number().meta({ description: "To the pick-up, in steps of 0.5 km" }),
    etaMin: z.int(),
    priceCents: z.int(),
    priceBreakdown: priceBreakdownSchema,
    notifiedAt: timestampSchema,
    expiresAt: timestampSchema,
    searchExpiresAt: timestampSchema,
    offer: sentOfferSchema.nullable(),
  })
  .meta({
    id: "IncomingRequest",
    description:
      "All that a professional may know before hire. It awaits an answer until expiresAt; " +
      "with an open offer it awaits the driver until searchExpiresAt.",
  });

export type IncomingRequest = z.infer<typeof incomingRequestSchema>;
