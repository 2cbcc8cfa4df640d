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

/** A new account takes over the suspension that a deleted account left on `phone`. */
async function findOrCreateUser(
  transaction: TransactionContext,
  phone: string,
  locale: Locale,
): Promise<UserRow> {
  const { database, config, clock } = transaction;
  const { rowCount } = await database
    .delete(suspendedPhones)
    .where(eq(suspendedPhones.phoneHash, hashWithSecret(config.HASH_SECRET, phone)));
  const suspensionReason = rowCount === 1 ? INHERITED_SUSPENSION_REASONS[locale] : null;

  return getSingleRow(
    await database
      .insert(users)
      .values({ phone, locale, suspensionReason, createdAt: clock.now() })
      .onConflictDoUpdate({ target: users.phone, set: { phone } })
      .returning(),
  );
}

export async function signIn(
  context: AppContext,
  { phone, code, locale }: { phone: string; code: string; locale: Locale },
): Promise<{ token: string; user: UserRow }> {
  await consumeVerificationCode(context, phone, code);
  return runInTransaction(context, async (transaction) => {
    const user = await findOrCreateUser(transaction, phone, locale);
    return { token: await createSession(transaction, user.id), user };
  });
}
