import dotenv from "dotenv";
import type pg from "pg";
import { z } from "zod";
import { databaseUrlSchema, parseEnvironment } from "./config";
import { createPool } from "./database/client";
import { isConnectionFailure } from "./database/connection-failure";
import { createLogger, serializeError } from "./logger";

/** Returns process.env, completed by the .env file of the working directory if there is one. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  dotenv.config({ quiet: true });
  return process.env;
}

/** Reports the failure of an entry point as one message, without a stack trace. */
export function exitWithError(error: unknown): never {
  const { message } = serializeError(error);
  console.error(
    isConnectionFailure(error) ? `Cannot use the database at DATABASE_URL. ${message}` : message,
  );
  process.exit(1);
}

/** Runs a command-line tool whose only setting is DATABASE_URL. */
export async function runDatabaseCommand(command: (pool: pg.Pool) => Promise<void>): Promise<void> {
  try {
    const { DATABASE_URL } = parseEnvironment(
      z.object({ DATABASE_URL: databaseUrlSchema }),
      loadEnvironment(),
    );
    const pool = createPool({ connectionString: DATABASE_URL }, createLogger("warn"));
    await command(pool);
    await pool.end();
  } catch (error) {
    exitWithError(error);
  }
}
