import type { ReactElement } from "react";
import { translateFieldError } from "@/lib/i18n/error-messages";
import { Text } from "./text";

/** `code` is a key of the fieldErrors translations. */
export function FieldError({ code }: { code: string | undefined }): ReactElement | null {
  if (!code) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" color="error">
      {translateFieldError(code)}
    </Text>
  );
}
