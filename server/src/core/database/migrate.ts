import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type pg from "pg";
import { MIGRATIONS_DIRECTORY } from "../paths";

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  await migrate(drizzle({ client: pool }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  await runMigrations({ pgPool: pool });
}
