import { DrizzleQueryError } from "drizzle-orm";
import { type Logger, pino } from "pino";

/** Drizzle's message holds query parameters and pg's `detail` holds row values; neither is logged. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (error instanceof Error)
    return { type: error.name, message: error.message, stack: error.stack };
  return { message: String(error) };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
