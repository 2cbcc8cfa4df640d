import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { createDatabase, createPool } from "../../../src/core/database/client";
import { isConnectionFailure } from "../../../src/core/database/connection-failure";
import { databaseUrl, server } from "../../support/test-server";

const TERMINATE_OWN_CONNECTION = sql`select pg_terminate_backend(pg_backend_pid())`;

function createSingleConnectionDatabase() {
  const pool = createPool({ connectionString: databaseUrl, max: 1 }, server.context.logger);
  onTestFinished(() => pool.end());
  return { pool, database: createDatabase(pool) };
}

describe("database.transaction", () => {
  it("frees the pool's slot when the connection is lost at BEGIN", async () => {
    const { pool, database } = createSingleConnectionDatabase();
    pool.once("acquire", (client) => client.end());

    await expect(database.transaction(async () => undefined)).rejects.toThrow();

    expect(pool.totalCount).toBe(0);
  });
});

describe("isConnectionFailure", () => {
  it("is true for a connection terminated during a query", async () => {
    const { database } = createSingleConnectionDatabase();

    await expect(database.execute(TERMINATE_OWN_CONNECTION)).rejects.toSatisfy(isConnectionFailure);
  });

  it("is true for a connection terminated during a transaction", async () => {
    const { database } = createSingleConnectionDatabase();

    const result = database.transaction((transaction) =>
      transaction.execute(TERMINATE_OWN_CONNECTION),
    );

    await expect(result).rejects.toSatisfy(isConnectionFailure);
  });

  it("is false for an invalid statement", async () => {
    const { database } = createSingleConnectionDatabase();

    await expect(database.execute(sql`select 1 / 0`)).rejects.not.toSatisfy(isConnectionFailure);
  });
});
