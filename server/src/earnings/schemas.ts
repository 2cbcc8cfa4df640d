import { z } from "zod";
import { paymentMethodSchema } from "../payments/schemas";

const totalSchema = z.object({ totalCents: z.int(), jobCount: z.int() });

const earningsPeriodSchema = totalSchema
  .extend({
    days: z
      .array(totalSchema.extend({ date: z.string() }).meta({ id: "DailyEarnings" }))
      .meta({ description: "Every day of the period in order; date is YYYY-MM-DD" }),
    methods: z.array(
      totalSchema.extend({ method: paymentMethodSchema }).meta({ id: "MethodEarnings" }),
    ),
  })
  .meta({ id: "EarningsPeriod" });

export const earningsSchema = z
  .object({
    today: earningsPeriodSchema,
    last7Days: earningsPeriodSchema,
    week: earningsPeriodSchema,
    month: earningsPeriodSchema,
  })
  .meta({ id: "Earnings", description: "Cut in America/Sao_Paulo; a week starts on Monday" });

export type EarningsTotal = z.infer<typeof totalSchema>;
export type EarningsPeriod = z.infer<typeof earningsPeriodSchema>;
export type Earnings = z.infer<typeof earningsSchema>;
