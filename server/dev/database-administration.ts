import pg from "pg";

const SETUP_HINT =
  "Start a PostgreSQL server with PostGIS installed, and set DATABASE_URL (in the environment or " +
  "server/.env) to a role that can create databases and extensions.";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` addresses. */
export async function runAdministrativeQuery(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const cause = error instanceof pg.DatabaseError ? error.message : "the server is unreachable";
    throw new Error(`PostgreSQL at ${new URL(databaseUrl).host}: ${cause}. ${SETUP_HINT}`);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const postgis = await runAdministrativeQuery(
    databaseUrl,
    "select from pg_available_extensions where name = 'postgis'",
  );
  if (postgis.rowCount === 0) {
    throw new Error(`The PostGIS extension is not installed. ${SETUP_HINT}`);
  }

  const databaseName = getDatabaseName(databaseUrl);
  const existing = await runAdministrativeQuery(
    databaseUrl,
    "select from pg_database where datname = $1",
    [databaseName],
  );
  if (existing.rowCount === 1) return;

  const templateName = templateUrl ? getDatabaseName(templateUrl) : "template0";
  await runAdministrativeQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdministrativeQuery(databaseUrl, `drop database if exists ${databaseName} with (force)`);
}
