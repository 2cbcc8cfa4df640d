import { z } from "zod";
import { createOptionalTextSchema } from "@/lib/input/text";

export const MAX_INSTANT_QUOTE_PICKUP_KM = 100;
export const MAX_INSTANT_QUOTE_TOW_KM = 500;
const MAX_PIX_KEY_LENGTH = 100;

function createDistanceSchema(maxKm: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, "required")
    .regex(/^\d+$/, "invalid_distance")
    .transform(Number)
    .pipe(z.number().min(1, "too_small").max(maxKm, "too_large"));
}

export const instantQuotesFormSchema = z.object({
  isInstantQuoteEnabled: z.boolean(),
  instantQuoteMaxPickupKm: createDistanceSchema(MAX_INSTANT_QUOTE_PICKUP_KM),
  instantQuoteMaxTowKm: createDistanceSchema(MAX_INSTANT_QUOTE_TOW_KM),
});

/** The server recognises the kind of a Pix key, and names the cause when it refuses one. */
export const paymentMethodsFormSchema = z.object({
  acceptsCard: z.boolean(),
  pixKey: createOptionalTextSchema(MAX_PIX_KEY_LENGTH),
});
