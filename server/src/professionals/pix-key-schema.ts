import { getPixKeyInfo } from "@brazilian-utils/brazilian-utils/get-pix-key-info";
import { z } from "zod";
import type { FieldErrorCode } from "../core/error-codes";
import { phoneSchema } from "../core/validation/phone-schema";

const CPF_NOTATION = /^\d{3}\.\d{3}\.\d{3}-\d{2}$/;
const PHONE_NOTATION = /^[\d ()+.-]+$/;
const RANDOM_KEY_WITHOUT_HYPHENS =
  /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/i;

/** Undoes what copying from a bank's app or a contact card does to a key. */
function normalizeKeyText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Pd}/gu, "-")
    .trim()
    .replace(RANDOM_KEY_WITHOUT_HYPHENS, "$1-$2-$3-$4-$5");
}

function parsePixKey(text: string): { key: string } | { errorCode: FieldErrorCode } {
  // With a wrong check digit, the library could read a masked CPF as a stranger's phone number.
  if (CPF_NOTATION.test(text)) return { errorCode: "pix_key_is_cpf" };

  const keyInfo = getPixKeyInfo(text);
  // phoneSchema also reads the trunk prefix of "011 9...", which the library refuses.
  const phone = PHONE_NOTATION.test(text) ? phoneSchema.safeParse(text).data : undefined;
  if (keyInfo?.type === "cpf") return { errorCode: phone ? "pix_key_ambiguous" : "pix_key_is_cpf" };

  const key = keyInfo?.value ?? phone;
  return key ? { key } : { errorCode: "invalid_pix_key" };
}

/** A random, email, phone or CNPJ key, converted to its form in a BR Code. Blank text is null. */
export const pixKeySchema = z
  .string()
  .max(100)
  .overwrite(normalizeKeyText)
  .transform((text, { issues }) => {
    if (text === "") return null;
    const result = parsePixKey(text);
    if ("key" in result) return result.key;

    issues.push({ code: "custom", input: text, message: result.errorCode });
    return z.NEVER;
  });
