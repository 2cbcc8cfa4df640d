import { getErrorCode } from "@/lib/api/errors";
import { i18n } from "./i18n";
import { fieldErrors } from "./pt-br/field-errors";

/** The message of a form schema's issue, or a code in the API's `fields`. */
type FieldErrorKey = keyof typeof fieldErrors;

function isFieldErrorKey(code: string): code is FieldErrorKey {
  return code in fieldErrors;
}

export function translateError(error: unknown): string {
  return i18n.t([`errors.${getErrorCode(error)}`, "errors.internal_error"]);
}

export function translateFieldError(code: string): string {
  return i18n.t(`fieldErrors.${isFieldErrorKey(code) ? code : "invalid"}`);
}
