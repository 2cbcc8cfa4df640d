import { z } from "zod";
import { paymentMethodEnum } from "./tables";

export const paymentMethodSchema = z
  .enum(paymentMethodEnum.enumValues)
  .meta({ id: "PaymentMethod" });

export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentSchema = z
  .object({ method: paymentMethodSchema, amountCents: z.int() })
  .meta({ id: "Payment" });

export type Payment = z.infer<typeof paymentSchema>;
