import { randomInt } from "node:crypto";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds, MINUTE_MS, SECOND_MS } from "../core/clock";
import { ApiError } from "../core/errors";
import { hashWithSecret } from "../core/hashing";
import type { Locale } from "../core/validation/common-schemas";
import { verificationCodes } from "./tables";

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_DELAY_MS = 30 * SECOND_MS;
export const MAX_ATTEMPT_COUNT = 5;

const SMS_TEMPLATES: Record<Locale, (code: string) => string> = {
  "pt-BR": (code) => `Pisca: seu código é ${code}. Não o informe a ninguém.`,
  en: (code) => `Pisca: your code is ${code}. Do not share it with anyone.`,
};

interface CodeHashes {
  phoneHash: string;
  codeHash: string;
}

function hashPhoneAndCode({ config }: AppContext, phone: string, code: string): CodeHashes {
  return {
    phoneHash: hashWithSecret(config.HASH_SECRET, phone),
    codeHash: hashWithSecret(config.HASH_SECRET, `${phone}:${code}`),
  };
}

/** Returns false when no stored code matches both hashes. */
async function deleteCode(
  { database }: AppContext,
  { phoneHash, codeHash }: CodeHashes,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(verificationCodes)
    .where(
      and(eq(verificationCodes.phoneHash, phoneHash), eq(verificationCodes.codeHash, codeHash)),
    );
  return rowCount === 1;
}

export async function sendVerificationCode(
  context: AppContext,
  phone: string,
  locale: Locale,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const row = {
    ...hashPhoneAndCode(context, phone, code),
    attemptCount: 0,
    sentAt: context.clock.now(),
  };

  const { rowCount } = await context.database
    .insert(verificationCodes)
    .values(row)
    .onConflictDoUpdate({
      target: verificationCodes.phoneHash,
      set: row,
      setWhere: lte(verificationCodes.sentAt, addMilliseconds(row.sentAt, -RESEND_DELAY_MS)),
    });
  if (rowCount === 0) {
    throw new ApiError(
      "code_resend_too_soon",
      `A code was sent less than ${RESEND_DELAY_MS} ms ago`,
    );
  }

  try {
    await context.smsSender.send(phone, SMS_TEMPLATES[locale](code));
  } catch (error) {
    context.logger.error({ error }, "SMS submission failed");
    // An undelivered code must not start the resend delay.
    await deleteCode(context, row);
    throw new ApiError("sms_unavailable", "The SMS provider did not accept the message");
  }
}

/** Must run outside a transaction, so that a failed attempt stays counted. */
export async function consumeVerificationCode(
  context: AppContext,
  phone: string,
  code: string,
): Promise<void> {
  const hashes = hashPhoneAndCode(context, phone, code);
  const earliestSentAt = addMilliseconds(context.clock.now(), -CODE_LIFETIME_MS);

  // Counting before comparing gives parallel guesses MAX_ATTEMPT_COUNT attempts in total.
  const [stored] = await context.database
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        eq(verificationCodes.phoneHash, hashes.phoneHash),
        gt(verificationCodes.sentAt, earliestSentAt),
      ),
    )
    .returning();

  if (!stored) throw new ApiError("code_expired", "The code has expired or was already used");
  if (stored.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError("code_attempts_exceeded", `The code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }
  if (!(await deleteCode(context, hashes)))
    throw new ApiError("code_incorrect", "The code is incorrect");
}
