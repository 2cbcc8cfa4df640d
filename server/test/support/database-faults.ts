import pg from "pg";
import { vi } from "vitest";
import { getDatabaseName, runAdministrativeQuery } from "../../dev/database-administration";

const TERMINATION_TIMEOUT_MS = 15_000;

function setConnectionsAllowed(databaseUrl: string, isAllowed: boolean) {
  const databaseName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runAdministrativeQuery(
    databaseUrl,
    `alter database ${databaseName} allow_connections ${isAllowed}`,
  );
}

/** Terminates the connections to this one database and waits until they are gone. */
export async function dropConnections(databaseUrl: string) {
  const { rows } = await runAdministrativeQuery(
    databaseUrl,
    "select pid, pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
    [getDatabaseName(databaseUrl)],
  );
  const processIds = rows.map((row) => row.pid);
  await vi.waitUntil(async () => {
    const { rowCount } = await runAdministrativeQuery(
      databaseUrl,
      "select from pg_stat_activity where pid = any($1)",
      [processIds],
    );
    return rowCount === 0;
  }, TERMINATION_TIMEOUT_MS);
}

/** Runs `operation` while this one database has no connections and accepts none. */
export async function runDuringOutage<Result>(
  databaseUrl: string,
  operation: () => Promise<Result>,
) {
  await setConnectionsAllowed(databaseUrl, false);
  try {
    await dropConnections(databaseUrl);
    return await operation();
  } finally {
    await setConnectionsAllowed(databaseUrl, true);
  }
}
