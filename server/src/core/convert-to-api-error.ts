import type { Logger } from "pino";
import { z } from "zod";
import { isConnectionFailure } from "./database/connection-failure";
import { ApiError } from "./errors";

// The shape of the errors that Express and its body parser raise for a malformed request.
const clientHttpErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
});

/** Maps any thrown value to the error that the client receives, and logs unexpected ones. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const httpError = clientHttpErrorSchema.safeParse(error).data;
  if (httpError) {
    return new ApiError(
      httpError.status === 413 ? "payload_too_large" : "invalid_input",
      httpError.message,
    );
  }

  if (isConnectionFailure(error)) {
    logger.warn({ error }, "Dependency unavailable");
    return new ApiError("service_unavailable", "The service is temporarily unavailable");
  }

  logger.error({ error }, "Unhandled error");
  return new ApiError("internal_error", "Internal server error");
}
