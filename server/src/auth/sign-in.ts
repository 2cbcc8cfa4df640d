import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { hashWithSecret } from "../core/hashing";
import type { Locale } from "../core/validation/common-schemas";
import { suspendedPhones, type UserRow, users } from "../users/tables";
import { createSession } from "./sessions";
import { consumeVerificationCode } from "./verification-codes";

const INHERITED_SUSPENSION_REASONS: Record<Locale, string> = {
  "pt-BR": "Este número pertencia a uma conta suspensa.",
  en: "This number belonged to a suspended account.",
};

async function findOrCreateUser(
  { database, clock }: TransactionContext,
  phone: string,
  locale: Locale,
): Promise<UserRow> {
  return getSingleRow(
    await database
      .insert(users)
      .values({ phone, locale, createdAt: clock.now() })
      .onConflictDoUpdate({ target: users.phone, set: { phone } })
      .returning(),
  );
}

/** Moves to `user` the suspension that a deleted account left on `phone`, if there is one. */
async function inheritSuspension(
  { database, config }: TransactionContext,
  user: UserRow,
  phone: string,
): Promise<UserRow> {
  const { rowCount } = await database
    .delete(suspendedPhones)
    .where(eq(suspendedPhones.phoneHash, hashWithSecret(config.HASH_SECRET, phone)));
  if (rowCount === 0) return user;

  const suspensionReason = INHERITED_SUSPENSION_REASONS[user.locale];
  await database.update(users).set({ suspensionReason }).where(eq(users.id, user.id));
  return { ...user, suspensionReason };
}

export async function signIn(
  context: AppContext,
  { phone, code, locale }: { phone: string; code: string; locale: Locale },
): Promise<{ token: string; user: UserRow }> {
  await consumeVerificationCode(context, phone, code);
  return runInTransaction(context, async (transaction) => {
    // The insert waits for a simultaneous deletion, so only a later query sees what that leaves.
    const account = await findOrCreateUser(transaction, phone, locale);
    const user = await inheritSuspension(transaction, account, phone);
    return { token: await createSession(transaction, user.id), user };
  });
}
