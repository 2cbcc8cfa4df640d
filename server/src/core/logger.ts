import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";
import { type DestinationStream, type Logger, pino } from "pino";

// Messages of data exceptions and of PostGIS errors quote the rejected value.
const SQLSTATE_WITH_VALUE = /^(22|XX)/;

/** Drizzle's message holds query parameters and pg's `detail` holds row values; neither is logged. */
export function serializeError(error: unknown): { message: string; [key: string]: unknown } {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof pg.DatabaseError) {
    const message = SQLSTATE_WITH_VALUE.test(error.code ?? "") ? "Value rejected" : error.message;
    return { type: "DatabaseError", sqlState: error.code, message };
  }
  if (error instanceof Error) {
    return { type: error.name, message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
