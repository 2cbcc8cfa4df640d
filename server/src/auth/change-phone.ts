import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { isConstraintViolation } from "../core/database/constraint-violation";
import { runInTransaction } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { hashWithSecret } from "../core/hashing";
import { suspendedPhones, type UserRow, users } from "../users/tables";
import { lockUser } from "../users/users";
import { consumeVerificationCode } from "./verification-codes";

function createPhoneInUseError(): ApiError {
  return new ApiError("phone_in_use", "phone belongs to another account");
}

/** `code` is the one sent to the new `phone`; only its holder learns that the number is in use. */
export async function changePhone(
  context: AppContext,
  userId: string,
  { phone, code }: { phone: string; code: string },
): Promise<UserRow> {
  await consumeVerificationCode(context, phone, code);

  const phoneHash = hashWithSecret(context.config.HASH_SECRET, phone);
  const suspensionCount = await context.database.$count(
    suspendedPhones,
    eq(suspendedPhones.phoneHash, phoneHash),
  );
  if (suspensionCount > 0) throw createPhoneInUseError();

  try {
    return await runInTransaction(context, async (transaction) => {
      await lockUser(transaction, userId);
      return getSingleRow(
        await transaction.database
          .update(users)
          .set({ phone })
          .where(eq(users.id, userId))
          .returning(),
      );
    });
  } catch (error) {
    throw isConstraintViolation(error, "users_phone_unique") ? createPhoneInUseError() : error;
  }
}
