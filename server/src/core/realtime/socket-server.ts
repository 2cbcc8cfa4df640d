import type { DefaultEventsMap, Server, Socket } from "socket.io";
import { authenticateToken } from "../../auth/authenticate-token";
import type { AppContext } from "../../context";
import { type Actor, assertAccess } from "../access";
import { convertToApiError } from "../convert-to-api-error";
import type { ErrorBody } from "../errors";
import { getClientNetwork } from "../rate-limits/client-network";
import { parseInput } from "../validation/parse-input";
import type { SocketHandler } from "./realtime";

/** A larger message closes the connection. */
export const MAX_SOCKET_MESSAGE_BYTES = 4 * 1024;

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { actor: Actor }
>;

async function authorizeConnection(context: AppContext, socket: Socket): Promise<Actor> {
  const { config, rateLimiter } = context;
  const clientNetwork = getClientNetwork(socket.request, config.TRUSTED_PROXY_COUNT);
  await rateLimiter.consume("requestsPerIp", clientNetwork);

  const token: unknown = socket.handshake.auth.token;
  const actor = typeof token === "string" ? await authenticateToken(context, token) : undefined;
  assertAccess(actor, { roles: "any", allowsSuspended: true });
  await rateLimiter.consume("requestsPerUser", actor.userId);
  return actor;
}

async function runHandler(
  context: AppContext,
  actor: Actor,
  handler: SocketHandler,
  payload: unknown,
): Promise<{ error: ErrorBody | null }> {
  try {
    await context.rateLimiter.consume("socketMessagesPerUser", actor.userId);
    assertAccess(actor, handler.access);
    await handler.handle({ context, actor, payload: parseInput(handler.payload, payload) });
    return { error: null };
  } catch (error) {
    return { error: convertToApiError(error, context.logger).toBody() };
  }
}

/** A refused client receives `connect_error` with an error code as its message. */
export function acceptSocketConnections(
  socketServer: SocketServer,
  context: AppContext,
  handlers: SocketHandler[],
): void {
  socketServer.use((socket, next) => {
    authorizeConnection(context, socket).then(
      (actor) => {
        socket.data.actor = actor;
        next();
      },
      (error: unknown) => next(new Error(convertToApiError(error, context.logger).code)),
    );
  });

  socketServer.on("connection", (socket) => {
    const { actor } = socket.data;
    void socket.join([actor.userId, actor.sessionId]);
    for (const handler of handlers) {
      socket.on(handler.name, async (payload: unknown, acknowledge: unknown) => {
        const acknowledgement = await runHandler(context, actor, handler, payload);
        if (typeof acknowledge === "function") acknowledge(acknowledgement);
      });
    }
  });
}
