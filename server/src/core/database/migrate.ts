import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type pg from "pg";
import { MIGRATIONS_DIRECTORY } from "../paths";

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };
const JOURNAL_TABLE = "drizzle.__drizzle_migrations";

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  await migrate(drizzle({ client: pool }), MIGRATION_CONFIG);
  await runMigrations({ pgPool: pool });
}

async function countAppliedMigrations(pool: pg.Pool): Promise<number> {
  const journal = await pool.query("select where to_regclass($1) is not null", [JOURNAL_TABLE]);
  if (journal.rows.length === 0) return 0;
  return (await pool.query(`select from ${JOURNAL_TABLE}`)).rows.length;
}

/** Accepts a database that is ahead of this build, as it is during a rolling update. */
export async function assertDatabaseMigrated(pool: pg.Pool): Promise<void> {
  const pendingCount =
    readMigrationFiles(MIGRATION_CONFIG).length - (await countAppliedMigrations(pool));
  if (pendingCount > 0) {
    throw new Error(`The database has ${pendingCount} pending migrations. Run: npm run migrate`);
  }
}
