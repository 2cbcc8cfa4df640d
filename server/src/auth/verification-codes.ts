import { randomInt } from "node:crypto";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds, MINUTE_MS, SECOND_MS } from "../core/clock";
import { ApiError } from "../core/errors";
import { hashWithSecret } from "../core/hashing";
import { verificationCodes } from "./tables";

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_DELAY_MS = 30 * SECOND_MS;
export const MAX_ATTEMPT_COUNT = 5;

function hashPhoneAndCode(
  { config }: AppContext,
  phone: string,
  code: string,
): { phoneHash: string; codeHash: string } {
  return {
    phoneHash: hashWithSecret(config.HASH_SECRET, phone),
    codeHash: hashWithSecret(config.HASH_SECRET, `${phone}:${code}`),
  };
}

/** A code sent at or before the returned time has expired. */
function getExpiryCutoff({ clock }: AppContext): Date {
  return addMilliseconds(clock.now(), -CODE_LIFETIME_MS);
}

/** Returns a new code for `phone`, which replaces the previous one. */
export async function createVerificationCode(context: AppContext, phone: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const sentAt = context.clock.now();
  const row = { ...hashPhoneAndCode(context, phone, code), attemptCount: 0, sentAt };

  const { rowCount } = await context.database
    .insert(verificationCodes)
    .values(row)
    .onConflictDoUpdate({
      target: verificationCodes.phoneHash,
      set: row,
      setWhere: lte(verificationCodes.sentAt, addMilliseconds(sentAt, -RESEND_DELAY_MS)),
    });
  if (rowCount === 0) {
    throw new ApiError(
      "code_resend_too_soon",
      `A code was sent less than ${RESEND_DELAY_MS} ms ago`,
    );
  }
  return code;
}

/** Returns false when `code` is not the stored code of `phone`. */
export async function deleteVerificationCode(
  context: AppContext,
  phone: string,
  code: string,
): Promise<boolean> {
  const { phoneHash, codeHash } = hashPhoneAndCode(context, phone, code);
  const { rowCount } = await context.database
    .delete(verificationCodes)
    .where(
      and(eq(verificationCodes.phoneHash, phoneHash), eq(verificationCodes.codeHash, codeHash)),
    );
  return rowCount === 1;
}

/** Must run outside a transaction, so that a failed attempt stays counted. */
export async function consumeVerificationCode(
  context: AppContext,
  phone: string,
  code: string,
): Promise<void> {
  const { phoneHash } = hashPhoneAndCode(context, phone, code);

  // Counting before comparing gives parallel guesses MAX_ATTEMPT_COUNT attempts in total.
  const [stored] = await context.database
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        eq(verificationCodes.phoneHash, phoneHash),
        gt(verificationCodes.sentAt, getExpiryCutoff(context)),
      ),
    )
    .returning();

  if (!stored) throw new ApiError("code_expired", "The code has expired or was already used");
  if (stored.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError("code_attempts_exceeded", `The code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }
  const isCorrect = await deleteVerificationCode(context, phone, code);
  if (!isCorrect) throw new ApiError("code_incorrect", "The code is incorrect");
}

export async function deleteExpiredCodes(context: AppContext): Promise<void> {
  await context.database
    .delete(verificationCodes)
    .where(lte(verificationCodes.sentAt, getExpiryCutoff(context)));
}
