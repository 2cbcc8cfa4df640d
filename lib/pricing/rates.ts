import { z } from "zod";
import type { PriceBreakdown, Service } from "@/lib/api/generated";
import { amountCentsSchema, CENTS_PER_REAL, formatAmount } from "@/lib/input/amount";

const MIN_BASE_FEE_CENTS = 100;
const MAX_FEE_CENTS = 2_000_000;
const MAX_PER_KM_CENTS = 20_000;

const feeCentsSchema = z.number().max(MAX_FEE_CENTS, "too_large");

export const ratesFormSchema = z
  .object({
    baseFee: amountCentsSchema.pipe(feeCentsSchema.min(MIN_BASE_FEE_CENTS, "too_small")),
    perKm: amountCentsSchema.pipe(z.number().max(MAX_PER_KM_CENTS, "too_large")),
    heavySurcharge: z
      .string()
      .overwrite((text) => text.trim() || "0")
      .pipe(amountCentsSchema)
      .pipe(feeCentsSchema),
  })
  .transform(({ baseFee, perKm, heavySurcharge }): PriceBreakdown => ({
    baseFeeCents: baseFee,
    perKmCents: perKm,
    heavySurchargeCents: heavySurcharge,
  }));

export type RatesFormValues = z.input<typeof ratesFormSchema>;

export function createRatesFormValues(
  service: Service,
  rates: PriceBreakdown | undefined,
): RatesFormValues {
  // Only the form for towing shows the rate per kilometre.
  if (!rates) return { baseFee: "", perKm: service === "tow" ? "" : "0", heavySurcharge: "" };
  return {
    baseFee: formatAmount(rates.baseFeeCents),
    perKm: formatAmount(rates.perKmCents),
    heavySurcharge: rates.heavySurchargeCents === 0 ? "" : formatAmount(rates.heavySurchargeCents),
  };
}

/** Rounds half up to R$ 1, as the server does for a real request. */
export function calculateExamplePriceCents(
  rates: PriceBreakdown,
  { towKm, isHeavy }: { towKm: number; isHeavy: boolean },
): number {
  const totalCents =
    rates.baseFeeCents + rates.perKmCents * towKm + (isHeavy ? rates.heavySurchargeCents : 0);
  return Math.round(totalCents / CENTS_PER_REAL) * CENTS_PER_REAL;
}
