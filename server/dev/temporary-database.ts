import { randomBytes } from "node:crypto";
import { createDatabaseIfMissing, replaceDatabaseName } from "./database-administration";
import { developmentEnvironment } from "./environment";

/** Creates a uniquely named database on the configured server and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `pisca_temporary_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(developmentEnvironment.DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}
