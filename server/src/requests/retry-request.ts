import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { runInTransaction } from "../core/database/transaction";
import { ValidationError } from "../core/errors";
import { matchRequest } from "../matching/match-request";
import {
  buildNextSearch,
  getNextSearchRadiusKm,
  REMATCH_INTERVAL_MS,
  scheduleSearch,
} from "../matching/search";
import { offers } from "../offers/tables";
import { lockUnsuspendedUser } from "../users/locking";
import { ActiveRequestError, assertUnerased, findActiveRequest } from "./find-requests";
import { resolvePickup } from "./itinerary";
import { lockPartyRequest } from "./locking";
import type { RequestRow } from "./tables";
import { applyTransition } from "./transitions";

function assertRetryRadius({ searchRadiusKm }: RequestRow, radiusKm: number): void {
  if (radiusKm !== searchRadiusKm && radiusKm !== getNextSearchRadiusKm(searchRadiusKm)) {
    throw new ValidationError({ radiusKm: "invalid" });
  }
}

/**
 * Searches again for an expired request, at its current radius or the next one. The client names
 * `radiusKm`, so a repeated call neither widens twice nor restarts the search.
 */
export async function retryRequest(
  context: AppContext,
  driverId: string,
  requestId: string,
  radiusKm: number,
): Promise<void> {
  const restartedRequest = await runInTransaction(context, async (transaction) => {
    await lockUnsuspendedUser(transaction, driverId);
    const request = await lockPartyRequest(transaction, driverId, requestId);
    if (request.status === "searching" && request.searchRadiusKm === radiusKm) return undefined;

    assertRetryRadius(request, radiusKm);
    assertUnerased(request);
    if (await findActiveRequest(transaction, driverId)) throw new ActiveRequestError(driverId);
    // Throws when the city has left the coverage since the first search.
    await resolvePickup(transaction, request.pickup);
    const nextSearch = buildNextSearch(request, transaction.clock.now());
    const retried = await applyTransition(transaction, request, "retry", {
      actor: { role: "driver", userId: driverId },
      changes: { ...nextSearch, searchRadiusKm: radiusKm },
    });

    // Offers end with an expired search. Kept, they would reopen without their professionals' answer.
    await transaction.database.delete(offers).where(eq(offers.requestId, requestId));
    await scheduleSearch(transaction, retried, REMATCH_INTERVAL_MS);
    return retried;
  });
  if (restartedRequest) await matchRequest(context, restartedRequest);
}
