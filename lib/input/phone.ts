import { formatPhone } from "@brazilian-utils/brazilian-utils/format-phone";
import { isValidLandlinePhone } from "@brazilian-utils/brazilian-utils/is-valid-landline-phone";
import { isValidMobilePhone } from "@brazilian-utils/brazilian-utils/is-valid-mobile-phone";
import { z } from "zod";

const FOREIGN_NUMBER = /\+\s*(?!\s|55)/;
// Country code, or trunk prefix with an optional carrier code, before area code and number.
const PREFIXED_NUMBER = /^(?:(?:00)?550?|0(?:\d{2})?)([1-9]{2}(?:9\d{8}|[2-5]\d{7}))$/;
const NATIONAL_NUMBER_PREFIX = /^([1-9]\d{0,10})?$/;

function extractNationalNumber(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").replace(PREFIXED_NUMBER, "$1");
}

/** A Brazilian mobile number in any usual notation, converted to E.164. */
export const phoneSchema = z
  .string()
  .refine((text) => !FOREIGN_NUMBER.test(text), "invalid_phone")
  .overwrite(extractNationalNumber)
  .min(1, "required")
  .refine((digits) => !/^9\d{8}$/.test(digits), "phone_missing_area_code")
  .refine((digits) => !isValidLandlinePhone(digits), "phone_not_mobile")
  .refine((digits) => /^\d{2}9\d{8}$/.test(digits) && isValidMobilePhone(digits), "invalid_phone")
  .transform((digits) => `+55${digits}`);

/** Formats as "(11) 99876-5432". A number with a prefix stays as typed until it is complete. */
export function maskPhone(text: string): string {
  const digits = extractNationalNumber(text);
  const hasPrefix = /^\W*[+0]/.test(text);
  const isFormattable = hasPrefix
    ? phoneSchema.safeParse(text).success
    : NATIONAL_NUMBER_PREFIX.test(digits);
  return isFormattable ? formatPhone(digits, { mask: "nanp" }) : text;
}
