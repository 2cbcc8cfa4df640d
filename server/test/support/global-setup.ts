import type { TestProject } from "vitest/node";
import { dropDatabase } from "../../dev/database-administration";
import { createTemporaryDatabase } from "../../dev/temporary-database";
import { createPool } from "../../src/core/database/client";
import { createLogger } from "../../src/core/logger";
import { prepareDatabase } from "../../src/prepare-database";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Prepares one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = await createTemporaryDatabase();
  const pool = createPool({ connectionString: databaseUrl }, createLogger("error"));
  await prepareDatabase(pool);
  await pool.end();

  project.provide("templateDatabaseUrl", databaseUrl);
  return () => dropDatabase(databaseUrl);
}
