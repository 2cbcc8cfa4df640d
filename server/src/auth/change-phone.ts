import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { isConstraintViolation } from "../core/database/constraint-violation";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { hashWithSecret } from "../core/hashing";
import { lockUser } from "../users/locking";
import { suspendedPhones, type UserRow, users } from "../users/tables";
import { consumeVerificationCode } from "./verification-codes";

function createPhoneInUseError(): ApiError {
  return new ApiError("phone_in_use", "phone belongs to another account");
}

async function savePhone(
  transaction: TransactionContext,
  userId: string,
  phone: string,
): Promise<UserRow> {
  const { database, config } = transaction;
  await lockUser(transaction, userId);
  const user = getSingleRow(
    await database.update(users).set({ phone }).where(eq(users.id, userId)).returning(),
  );

  // The update waits for a simultaneous deletion, so only a later query sees what that leaves.
  const suspensionCount = await database.$count(
    suspendedPhones,
    eq(suspendedPhones.phoneHash, hashWithSecret(config.HASH_SECRET, phone)),
  );
  if (suspensionCount > 0) throw createPhoneInUseError();
  return user;
}

/** `code` is the one sent to the new `phone`; only its holder learns that the number is in use. */
export async function changePhone(
  context: AppContext,
  userId: string,
  { phone, code }: { phone: string; code: string },
): Promise<UserRow> {
  await consumeVerificationCode(context, phone, code);

  try {
    return await runInTransaction(context, (transaction) => savePhone(transaction, userId, phone));
  } catch (error) {
    throw isConstraintViolation(error, "users_phone_unique") ? createPhoneInUseError() : error;
  }
}
