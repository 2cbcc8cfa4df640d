import { isAxiosError } from "axios";
import type { ErrorBody, ErrorCode } from "./generated";

/** `offline` covers every call that got no response, a timeout included. */
export type AppErrorCode = ErrorCode | "offline";

export function getErrorBody(error: unknown): Partial<ErrorBody> | undefined {
  return isAxiosError<Partial<ErrorBody>>(error) ? error.response?.data : undefined;
}

export function getErrorCode(error: unknown): AppErrorCode {
  if (isAxiosError(error) && !error.response) return "offline";
  return getErrorBody(error)?.code ?? "internal_error";
}
