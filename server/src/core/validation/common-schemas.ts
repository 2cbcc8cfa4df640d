import { z } from "zod";

// PostgreSQL stores neither NUL nor an unpaired surrogate. Tabs and line breaks are allowed.
const UNSUPPORTED_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Free text from a user: trimmed, NFC-normalized and at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .refine((text) => !UNSUPPORTED_CHARACTER.test(text));
}

/** A number in a query string. Unlike z.coerce, it does not read an empty value as 0. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === "string" && value.trim() !== "" ? Number(value) : value),
    numberSchema,
  );
}

export const idParamsSchema = z.object({ id: z.uuid() });

/** A Date in a handler and an ISO 8601 string in a response or socket event. */
export const timestampSchema = z.date().meta({ format: "date-time" });

export const LOCALES = ["pt-BR", "en"] as const;
export const localeSchema = z.enum(LOCALES).meta({ id: "Locale" });
export type Locale = z.infer<typeof localeSchema>;
