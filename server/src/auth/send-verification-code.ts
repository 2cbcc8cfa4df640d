import type { AppContext } from "../context";
import { ApiError } from "../core/errors";
import { hashWithSecret } from "../core/hashing";
import type { Locale } from "../core/validation/common-schemas";
import { createVerificationCode, deleteVerificationCode } from "./verification-codes";

// Each text fits one SMS: 70 characters in UCS-2.
const SMS_TEMPLATES: Record<Locale, (code: string) => string> = {
  "pt-BR": (code) => `Pisca: seu código é ${code}. Não o informe a ninguém.`,
  en: (code) => `Pisca: your code is ${code}. Do not share it with anyone.`,
};

async function submitNewCode(context: AppContext, phone: string, locale: Locale): Promise<void> {
  const code = await createVerificationCode(context, phone);
  try {
    await context.smsSender.send(phone, SMS_TEMPLATES[locale](code));
  } catch (error) {
    context.logger.error({ error }, "SMS submission failed");
    // An undelivered code must not start the resend delay.
    await deleteVerificationCode(context, phone, code);
    throw new ApiError("sms_unavailable", "The SMS provider did not accept the message");
  }
}

/** Every call counts against `clientNetwork`; only a submitted SMS counts against `phone`. */
export async function sendVerificationCode(
  context: AppContext,
  { phone, locale }: { phone: string; locale: Locale },
  clientNetwork: string,
): Promise<void> {
  const { config, rateLimiter } = context;
  const phoneHash = hashWithSecret(config.HASH_SECRET, phone);
  await rateLimiter.consume("codesPerIp", hashWithSecret(config.HASH_SECRET, clientNetwork));
  await rateLimiter.consume("codesPerPhone", phoneHash);
  try {
    await submitNewCode(context, phone, locale);
  } catch (error) {
    await rateLimiter.refund("codesPerPhone", phoneHash);
    throw error;
  }
}
