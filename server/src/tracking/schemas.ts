import { z } from "zod";
import { coordinatesSchema } from "../core/coordinates";
import { timestampSchema } from "../core/validation/common-schemas";
import { roadRouteSchema } from "../routing/route-calculator";

export const presenceInputSchema = z
  .object({
    isOnline: z.boolean(),
    position: coordinatesSchema.optional(),
  })
  .meta({ id: "PresenceInput", description: "With a position, matching starts before any ping" });

export const presenceSchema = z
  .object({
    isOnline: z.boolean(),
    position: coordinatesSchema.nullable(),
    lastSeenAt: timestampSchema.nullable(),
  })
  .meta({ id: "Presence" });

export const pingSchema = z
  .object({
    ...coordinatesSchema.shape,
    at: z.iso
      .datetime({ offset: true })
      .refine((text) => Date.parse(text) >= 0)
      .optional()
      .meta({ description: "When the position was measured; it orders the pings" }),
  })
  .meta({ id: "Ping" });

export const trackingSchema = z
  .object({
    ...coordinatesSchema.shape,
    at: timestampSchema,
    etaMin: z.int().nullable(),
    route: roadRouteSchema.nullable(),
  })
  .meta({
    id: "Tracking",
    description:
      "The professional's last position. etaMin and route lead to the pick-up before arrival " +
      "and to the drop-off during a tow; otherwise they are null.",
  });

export type PresenceInput = z.infer<typeof presenceInputSchema>;
export type Presence = z.infer<typeof presenceSchema>;
export type Ping = z.infer<typeof pingSchema>;
export type Tracking = z.infer<typeof trackingSchema>;
