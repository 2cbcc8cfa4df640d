import { and, eq } from "drizzle-orm";
import { getSingleRow } from "../core/database/client";
import type { TransactionContext } from "../core/database/transaction";
import { ValidationError } from "../core/errors";
import { type OfferRow, offers } from "../offers/tables";
import type { PaymentMethod } from "./schemas";
import { paymentRecords } from "./tables";

export const paymentFields = {
  method: paymentRecords.method,
  amountCents: paymentRecords.amountCents,
};

export function listPaymentMethods(
  offer: Pick<OfferRow, "acceptsCard" | "acceptsPix">,
): PaymentMethod[] {
  const methods: PaymentMethod[] = ["cash"];
  if (offer.acceptsCard) methods.push("debit", "credit");
  if (offer.acceptsPix) methods.push("pix");
  return methods;
}

/** Records the price of the hired offer as paid by `method`, which that offer must list. */
export async function recordPayment(
  { database, clock }: TransactionContext,
  requestId: string,
  method: PaymentMethod,
): Promise<void> {
  const offer = getSingleRow(
    await database
      .select()
      .from(offers)
      .where(and(eq(offers.requestId, requestId), eq(offers.status, "hired"))),
  );
  if (!listPaymentMethods(offer).includes(method)) {
    throw new ValidationError({ paymentMethod: "invalid" });
  }

  await database.insert(paymentRecords).values({
    requestId,
    professionalId: offer.professionalId,
    method,
    amountCents: offer.priceCents,
    recordedAt: clock.now(),
  });
}
