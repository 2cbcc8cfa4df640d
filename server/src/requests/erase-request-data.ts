import { and, eq, inArray, isNotNull } from "drizzle-orm";
import type { TransactionContext } from "../core/database/transaction";
import { ratings } from "../ratings/tables";
import { shareLinks } from "../sharing/tables";
import { locationPings, presences } from "../tracking/tables";
import { matchRequestParty } from "./parties";
import { requests, requestTransitions, towRoutes } from "./tables";

async function eraseDriverData({ database }: TransactionContext, userId: string): Promise<void> {
  const isOwnRequest = eq(requests.driverId, userId);
  const requestIds = database.select({ id: requests.id }).from(requests).where(isOwnRequest);

  await database
    .update(requests)
    .set({
      inputHash: null,
      vehicleId: null,
      vehicle: null,
      pickup: null,
      dropoff: null,
      notes: null,
    })
    .where(isOwnRequest);
  await database.delete(towRoutes).where(inArray(towRoutes.requestId, requestIds));
  await database.delete(shareLinks).where(inArray(shareLinks.requestId, requestIds));
  // The truck's track leads to the driver's pick-up and drop-off.
  await database.delete(locationPings).where(inArray(locationPings.requestId, requestIds));
  await database
    .update(ratings)
    .set({ authorId: null, comment: null })
    .where(eq(ratings.authorId, userId));
}

async function eraseProfessionalData(
  { database }: TransactionContext,
  userId: string,
): Promise<void> {
  await database.delete(presences).where(eq(presences.professionalId, userId));
  await database.delete(locationPings).where(eq(locationPings.professionalId, userId));
  // A comment may name the professional.
  await database.update(ratings).set({ comment: null }).where(eq(ratings.professionalId, userId));
}

/** A reason for closing a job may name either party. */
async function eraseReasons({ database }: TransactionContext, userId: string): Promise<void> {
  const requestIds = database
    .select({ id: requests.id })
    .from(requests)
    .where(matchRequestParty(userId));
  await database
    .update(requestTransitions)
    .set({ reason: null })
    .where(
      and(inArray(requestTransitions.requestId, requestIds), isNotNull(requestTransitions.reason)),
    );
}

/** Dates, services, amounts and stars stay, for the other party's history. */
export async function eraseRequestData(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  await eraseDriverData(transaction, userId);
  await eraseProfessionalData(transaction, userId);
  await eraseReasons(transaction, userId);
}
