import { z } from "zod";

export const CENTS_PER_REAL = 100;
// The currency symbol, and the invisible direction marks of pasted text.
const IGNORED_TEXT = /R\$|[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/gi;
const MINUS_PREFIX = /^[-\u2010-\u2015\u2212]/;
// "1.250", "1 250" and "1.250,50". Three digits after a dot are thousands in Brazil.
const BRAZILIAN_GROUPING = /^[1-9]\d{0,2}([. ]\d{3})+(,\d*)?$/;
// "1,250.50". Without the dot, the comma is the Brazilian decimal separator.
const ENGLISH_GROUPING = /^[1-9]\d{0,2}(,\d{3})+\.\d*$/;

/** Rewrites an amount with no grouping and with a dot as its decimal separator. */
function normalizeAmount(text: string): string {
  const amount = text.normalize("NFKC").replace(IGNORED_TEXT, "").trim();
  if (ENGLISH_GROUPING.test(amount)) return amount.replace(/,/g, "");
  const ungroupedAmount = BRAZILIAN_GROUPING.test(amount) ? amount.replace(/[. ]/g, "") : amount;
  return ungroupedAmount.replace(",", ".");
}

/** An amount of reais as people type or paste it, converted to cents. */
export const amountCentsSchema = z
  .string()
  .overwrite(normalizeAmount)
  .min(1, { error: "required", abort: true })
  .refine((amount) => !MINUS_PREFIX.test(amount), "negative_amount")
  .regex(/^(\d+\.?\d*|\.\d+)$/, "invalid_amount")
  .refine((amount) => !/\.\d{3}/.test(amount), "too_many_decimals")
  .transform((amount) => Math.round(Number(amount) * CENTS_PER_REAL));

/** The text of an amount field: "150" or "4,10". */
export function formatAmount(cents: number): string {
  return (cents / CENTS_PER_REAL).toFixed(cents % CENTS_PER_REAL === 0 ? 0 : 2).replace(".", ",");
}
