import { and, eq, inArray } from "drizzle-orm";
import type { AppContext } from "../context";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { closeOpenOffers } from "../offers/close-offers";
import { offers } from "../offers/tables";
import { priceRules, professionalProfiles } from "../professionals/tables";
import { lockUnsuspendedUser } from "../users/locking";
import type { Presence, PresenceInput } from "./schemas";
import { presences } from "./tables";

const OFFLINE_PRESENCE = { isOnline: false, position: null, lastSeenAt: null };

export async function getPresence(
  { database }: AppContext,
  professionalId: string,
): Promise<Presence> {
  const [presence] = await database
    .select()
    .from(presences)
    .where(eq(presences.professionalId, professionalId));
  return presence ?? OFFLINE_PRESENCE;
}

async function assertCanGoOnline({ database }: AppContext, professionalId: string): Promise<void> {
  const [profile] = await database
    .select()
    .from(professionalProfiles)
    .where(eq(professionalProfiles.userId, professionalId));
  if (profile?.status !== "approved") throw new ApiError("under_review", "Under review");

  const pricedServiceCount = await database.$count(
    priceRules,
    and(
      eq(priceRules.professionalId, professionalId),
      inArray(priceRules.service, profile.services),
    ),
  );
  if (pricedServiceCount === 0) {
    throw new ApiError("prices_required", `Professional ${professionalId} has no price rule`);
  }
}

async function bringOnline(
  transaction: TransactionContext,
  professionalId: string,
  position: PresenceInput["position"],
): Promise<void> {
  await assertCanGoOnline(transaction, professionalId);
  const lastSeenAt = position && transaction.clock.now();
  const values = { isOnline: true, position, lastSeenAt, measuredAt: null };
  await transaction.database
    .insert(presences)
    .values({ professionalId, ...values })
    .onConflictDoUpdate({ target: presences.professionalId, set: values });
}

/** Closes the professional's open offers and keeps an active job. The caller locks the user. */
export async function takeOffline(
  transaction: TransactionContext,
  professionalId: string,
): Promise<void> {
  await transaction.database
    .update(presences)
    .set(OFFLINE_PRESENCE)
    .where(eq(presences.professionalId, professionalId));
  await closeOpenOffers(transaction, eq(offers.professionalId, professionalId));
}

export function savePresence(
  context: AppContext,
  professionalId: string,
  { isOnline, position }: PresenceInput,
): Promise<Presence> {
  return runInTransaction(context, async (transaction) => {
    await lockUnsuspendedUser(transaction, professionalId);
    if (isOnline) await bringOnline(transaction, professionalId, position);
    else await takeOffline(transaction, professionalId);
    return getPresence(transaction, professionalId);
  });
}
