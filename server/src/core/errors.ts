import { z } from "zod";
import {
  type ErrorCode,
  FIELD_ERROR_CODES,
  type FieldErrorCode,
  HTTP_STATUS_BY_ERROR_CODE,
} from "./error-codes";

export type FieldErrors = Record<string, FieldErrorCode>;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)).meta({ id: "ErrorCode" }),
    message: z.string(),
    fields: z
      .record(z.string(), z.enum(FIELD_ERROR_CODES).meta({ id: "FieldErrorCode" }))
      .optional(),
  })
  .meta({ id: "ErrorBody" });

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An expected failure, returned to the client as `{ code, message, fields? }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }

  get status(): number {
    return HTTP_STATUS_BY_ERROR_CODE[this.code];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Also thrown for a record of another user, so that a response does not reveal which ids exist. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super("not_found", `${resourceName} ${id} not found`);
  }
}

export class ValidationError extends ApiError {
  constructor(fields: FieldErrors) {
    const causes = Object.entries(fields).map(([path, code]) => `${path}: ${code}`);
    super("invalid_input", `Invalid input (${causes.join(", ")})`, fields);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    limitName: string,
    readonly retryAfterMs: number,
  ) {
    super("rate_limited", `Rate limit ${limitName} exceeded; retry after ${retryAfterMs} ms`);
  }
}
