import type pg from "pg";
import { createDatabase } from "./core/database/client";
import { migrateDatabase } from "./core/database/migrate";
import { loadBundledData } from "./geodata/load-bundled-data";

/** Brings a database to the current schema and loads the bundled geography. It can be repeated. */
export async function prepareDatabase(pool: pg.Pool): Promise<void> {
  await migrateDatabase(pool);
  await loadBundledData(createDatabase(pool));
}
