import { once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import { getTableName } from "drizzle-orm";
import type pg from "pg";
import type { Logger } from "pino";
import type { Server } from "socket.io";
import { createPool } from "../database/client";
import { socketAttachments } from "./tables";

/** The adapter replaces a lost listening client without releasing it, which would drain `pool`. */
function releaseLostClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));
  pool.on("connect", (client) =>
    client.on("end", () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}

/**
 * Connects `socketServer` to the other instances, and resolves once it receives their messages.
 * Returns the adapter's own pool, which the caller ends after closing `socketServer`.
 */
export async function attachPostgresAdapter(
  socketServer: Server,
  databaseUrl: string,
  logger: Logger,
): Promise<pg.Pool> {
  // One connection listens and one publishes, which keeps this instance's messages in order.
  const pool = createPool({ connectionString: databaseUrl, max: 2 }, logger);
  releaseLostClients(pool);

  // The adapter takes the pool's only idle client, which emits "drain" when LISTEN has completed.
  const listeningClient = await pool.connect();
  listeningClient.release();
  socketServer.adapter(
    createAdapter(pool, {
      tableName: getTableName(socketAttachments),
      errorHandler: (error) => logger.warn({ error }, "Message between instances lost"),
    }),
  );
  await once(listeningClient, "drain");
  return pool;
}
