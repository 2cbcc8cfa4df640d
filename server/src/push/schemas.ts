import { z } from "zod";
import { ROLES } from "../core/access";
import { serviceSchema } from "../professionals/catalog";

export const PUSH_PLATFORMS = ["android", "ios"] as const;

const requestId = z.uuid();
const priceCents = z.int();

/** No variant holds a name, an address or free text: a push shows on a locked screen. */
const pushMessageSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("incoming_request"), requestId, service: serviceSchema, priceCents }),
  z.object({
    kind: z.literal("instant_quote_sent"),
    requestId,
    service: serviceSchema,
    priceCents,
  }),
  z.object({ kind: z.literal("first_offer"), requestId, priceCents, etaMin: z.int() }),
  z.object({ kind: z.literal("hired"), requestId, service: serviceSchema, priceCents }),
  z.object({
    kind: z.literal("status_changed"),
    requestId,
    /** `searching` means that the professional cancelled and the search restarted. */
    status: z.enum(["searching", "en_route", "arrived", "in_service", "completed", "expired"]),
  }),
  z.object({
    kind: z.literal("cancelled"),
    requestId,
    cancelledBy: z.enum(ROLES),
  }),
  z.object({
    kind: z.literal("review_decision"),
    decision: z.enum(["approved", "rejected", "suspended", "reinstated"]),
  }),
  z.object({ kind: z.literal("report_outcome"), requestId }),
]);

export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushDeliverySchema = z.object({ userId: z.uuid(), message: pushMessageSchema });
export type PushDelivery = z.infer<typeof pushDeliverySchema>;

const PUSH_KINDS = pushMessageSchema.options.map((option) => option.shape.kind.value);

export const pushDataSchema = z
  .object({ kind: z.enum(PUSH_KINDS).meta({ id: "PushKind" }), requestId: requestId.optional() })
  .meta({
    id: "PushData",
    description: "The data of a push message; it selects the screen that a tap opens",
  });

export const pushTokenInputSchema = z
  .object({
    token: z
      .string()
      .min(1)
      .max(1024)
      .regex(/^[!-~]+$/),
    platform: z.enum(PUSH_PLATFORMS),
  })
  .meta({ id: "PushTokenInput" });

export type PushTokenInput = z.infer<typeof pushTokenInputSchema>;
