import type { z } from "zod";
import { FIELD_ERROR_CODES, type FieldErrorCode } from "../error-codes";
import { type FieldErrors, ValidationError } from "../errors";

/** A schema selects a specific code by using it as the issue's message. */
function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  const specificCode = FIELD_ERROR_CODES.find((code) => code === issue.message);
  if (issue.input === undefined || issue.input === null || issue.input === "") return "required";
  if (specificCode) return specificCode;
  if (issue.code === "too_small") return issue.origin === "number" ? "too_small" : "too_short";
  if (issue.code === "too_big") return issue.origin === "number" ? "too_large" : "too_long";
  return "invalid";
}

/** Parses client input, or throws a ValidationError with the first cause of each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const fields: FieldErrors = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join(".") || "body"] ??= getFieldErrorCode(issue);
  }
  throw new ValidationError(fields);
}
