import { createAdapter } from "@socket.io/postgres-adapter";
import { getTableName } from "drizzle-orm";
import type pg from "pg";
import type { Logger } from "pino";
import { createPool } from "../database/client";
import { socketAttachments } from "./tables";

/** Connects the Socket.IO servers of all instances. Call `close` after closing the server. */
export function createPostgresAdapter(
  databaseUrl: string,
  logger: Logger,
): { adapter: ReturnType<typeof createAdapter>; close(): Promise<void> } {
  // One connection listens and one publishes, which keeps this instance's messages in order.
  const pool = createPool({ connectionString: databaseUrl, max: 2, keepAlive: true }, logger);

  // The adapter replaces a lost listening client without releasing it, which would drain the pool.
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));
  pool.on("connect", (client) =>
    client.on("end", () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );

  const adapter = createAdapter(pool, {
    tableName: getTableName(socketAttachments),
    errorHandler: (error) => logger.warn({ error }, "Message between instances lost"),
  });
  return { adapter, close: () => pool.end() };
}
