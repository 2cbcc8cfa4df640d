import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo, Server as TcpServer } from "node:net";
import { MINUTE_MS, SECOND_MS } from "../clock";

// Longer than the usual 60 s of a load balancer, so that it never reuses a closed connection.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
// The time to receive one request, which may be a photo on a weak mobile connection.
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

export function createHttpServer(listener: RequestListener): Server {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    listener,
  );
  // close() ends only the connections that are idle at that moment. The others end here.
  server.on("request", (_request, response) =>
    response.on("close", () => {
      if (!server.listening) server.closeIdleConnections();
    }),
  );
  return server;
}

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(
  server: TcpServer,
  port: number,
  host?: string,
): Promise<number> {
  await once(server.listen(port, host), "listening");
  // address() is a string only for a Unix socket.
  return (server.address() as AddressInfo).port;
}
