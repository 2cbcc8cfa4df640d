import type { RequestHandler } from "express";
import type pg from "pg";
import type { Logger } from "pino";
import { Server } from "socket.io";
import { api } from "./api";
import type { AppContext } from "./context";
import type { Config } from "./core/config";
import { createDatabase } from "./core/database/client";
import { createApp } from "./core/http/create-app";
import { createHttpServer, listenOnPort } from "./core/http/http-server";
import { createMetrics } from "./core/metrics";
import { createRateLimiter } from "./core/rate-limits/rate-limiter";
import { createRealtime } from "./core/realtime/create-realtime";
import { attachPostgresAdapter } from "./core/realtime/postgres-adapter";
import {
  acceptSocketConnections,
  MAX_SOCKET_MESSAGE_BYTES,
  type SocketServer,
} from "./core/realtime/socket-server";
import type { ServerServices } from "./services";

export interface ServerOptions {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  services: ServerServices;
  /** Runs before the API's routes. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  context: AppContext;
  port: number;
  /** Disconnects the sockets, whose clients reconnect, and waits for the requests in progress. */
  stop(): Promise<void>;
}

/** Serves HTTP and Socket.IO on `config.PORT`. The caller owns the pool and starts the job worker. */
export async function startServer({
  config,
  logger,
  pool,
  services,
  middleware = [],
}: ServerOptions): Promise<RunningServer> {
  const socketServer: SocketServer = new Server({
    transports: ["websocket"],
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    serveClient: false,
  });
  const adapterPool = await attachPostgresAdapter(socketServer, config.DATABASE_URL, logger);
  const context: AppContext = {
    ...services,
    config,
    logger,
    database: createDatabase(pool),
    realtime: createRealtime(socketServer),
    rateLimiter: createRateLimiter(config, pool),
    metrics: createMetrics(pool, () => socketServer.engine.clientsCount),
  };

  const httpServer = createHttpServer(createApp(context, api.routes, middleware));
  acceptSocketConnections(socketServer, context, api.socketHandlers);
  socketServer.attach(httpServer);

  return {
    context,
    port: await listenOnPort(httpServer, config.PORT, config.LISTEN_HOST),
    async stop() {
      await socketServer.close();
      await adapterPool.end();
    },
  };
}
