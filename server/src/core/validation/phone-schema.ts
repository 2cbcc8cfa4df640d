import { parsePhoneNumberFromString, type PhoneNumber } from "libphonenumber-js/max";
import { z } from "zod";
import type { FieldErrorCode } from "../error-codes";

const MOBILE_NUMBER_WITHOUT_AREA_CODE = /^9\d{8}$/;
const MOBILE_E164_NUMBER = /^\+55\d{2}9\d{8}$/;

function parsePhone(text: string): PhoneNumber | undefined {
  // The library would skip surrounding words and read a trailing one as an extension.
  if (/\p{L}/u.test(text)) return undefined;
  return parsePhoneNumberFromString(text.normalize("NFKC").replace(/\p{Cf}/gu, ""), "BR");
}

function getPhoneErrorCode(text: string, phone: PhoneNumber | undefined): FieldErrorCode {
  if (phone?.country === "BR" && phone.getType() === "FIXED_LINE") return "phone_not_mobile";
  const isAreaCodeMissing = MOBILE_NUMBER_WITHOUT_AREA_CODE.test(text.replace(/\D/g, ""));
  return isAreaCodeMissing ? "phone_missing_area_code" : "invalid_phone";
}

/** A Brazilian mobile number in any usual notation, converted to E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, { issues }) => {
    const phone = parsePhone(text);
    if (phone?.isValid() && MOBILE_E164_NUMBER.test(phone.number)) return String(phone.number);

    issues.push({
      code: "custom",
      input: text,
      message: getPhoneErrorCode(text, phone),
    });
    return z.NEVER;
  });
