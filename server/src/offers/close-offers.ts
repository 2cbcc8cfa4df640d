import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import type { TransactionContext } from "../core/database/transaction";
import { requests } from "../requests/tables";
import { offerClosedEvent } from "./events";
import { offers } from "./tables";

/** Closes the open offers that match any of the conditions, and tells their drivers. */
export async function closeOpenOffers(
  { database, realtime }: TransactionContext,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  // Two hires can each close an offer of the other's request, so both lock in the same order.
  const lockedOfferIds = database
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.status, "open"), or(...conditions)))
    .orderBy(offers.id)
    .for("no key update");

  const closedOffers = await database
    .update(offers)
    .set({ status: "closed" })
    .from(requests)
    .where(and(inArray(offers.id, lockedOfferIds), eq(requests.id, offers.requestId)))
    .returning({ offerId: offers.id, requestId: offers.requestId, driverId: requests.driverId });
  for (const offer of closedOffers) realtime.emit([offer.driverId], offerClosedEvent, offer);
}
