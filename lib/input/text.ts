import { z } from "zod";

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, "too_long");
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, "required");
}
