import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import type pg from "pg";
import type { Logger } from "pino";
import { Server } from "socket.io";
import { api } from "./api";
import type { AppContext } from "./context";
import type { Config } from "./core/config";
import { createDatabase } from "./core/database/client";
import { createApp } from "./core/http/create-app";
import {
  acceptSocketConnections,
  createRealtime,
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
  const socketServer: SocketServer = new Server({ transports: ["websocket"], serveClient: false });
  const context: AppContext = {
    ...services,
    config,
    logger,
    database: createDatabase(pool),
    realtime: createRealtime(socketServer),
  };

  const httpServer = createServer(createApp(context, api.routes, middleware));
  acceptSocketConnections(socketServer, context, api.socketHandlers);
  socketServer.attach(httpServer);
  await once(httpServer.listen(config.PORT), "listening");

  // address() is a string only for a Unix socket.
  const { port } = httpServer.address() as AddressInfo;
  return { context, port, stop: () => socketServer.close() };
}
