import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

/** The connection pool or one transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(options: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool(options);
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, "Database connection lost");
  // A checked-out client emits "error" itself; without a listener that terminates the process.
  pool.on("connect", (client) => client.on("error", logConnectionError));
  pool.on("error", logConnectionError);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle({ client: pool, casing: "snake_case" });
}

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected 1 row, received 0");
  return row;
}
