import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

const CASING = "snake_case";
// Detects a database host that disappeared without closing its connections.
const KEEP_ALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

/** The connection pool or one transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(options: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...KEEP_ALIVE_OPTIONS, ...options });
  // An "error" event without a listener terminates the process. The pool repeats an idle client's.
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn({ error }, "Database connection lost")),
  );
  pool.on("error", () => undefined);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const database: Database = drizzle({ client: pool, casing: CASING });
  const databaseByClient = new WeakMap<pg.PoolClient, Database>();

  // Drizzle does not release its client when BEGIN fails, so lost connections would drain the pool.
  database.transaction = async (operation, config) => {
    const client = await pool.connect();
    const clientDatabase = databaseByClient.get(client) ?? drizzle({ client, casing: CASING });
    databaseByClient.set(client, clientDatabase);
    try {
      return await clientDatabase.transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return database;
}

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected 1 row, received 0");
  return row;
}
