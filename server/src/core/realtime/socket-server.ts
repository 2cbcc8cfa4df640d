import type { DefaultEventsMap, Server, Socket } from "socket.io";
import { findActorByToken } from "../../auth/sessions";
import type { AppContext } from "../../context";
import { type Actor, assertAccess } from "../access";
import { convertToApiError } from "../convert-to-api-error";
import type { ErrorBody } from "../errors";
import { parseInput } from "../validation/parse-input";
import type { Realtime, SocketHandler } from "./realtime";

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { actor: Actor }
>;

/** Rooms are named by user id and by session id. An empty room list would address every socket. */
export function createRealtime(socketServer: SocketServer): Realtime {
  return {
    emit(userIds, event, payload) {
      if (userIds.length > 0)
        socketServer.to(userIds).emit(event.name, event.payload.parse(payload));
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) socketServer.in(sessionIds).disconnectSockets(true);
    },
  };
}

async function authenticateSocket(context: AppContext, socket: Socket): Promise<Actor> {
  const token: unknown = socket.handshake.auth.token;
  const actor = typeof token === "string" ? await findActorByToken(context, token) : undefined;
  assertAccess(actor, { roles: "any", allowsSuspended: true });
  return actor;
}

async function runHandler(
  context: AppContext,
  actor: Actor,
  handler: SocketHandler,
  payload: unknown,
): Promise<{ error: ErrorBody | null }> {
  try {
    assertAccess(actor, handler.access);
    await handler.handle({ context, actor, payload: parseInput(handler.payload, payload) });
    return { error: null };
  } catch (error) {
    return { error: convertToApiError(error, context.logger).toBody() };
  }
}

export function acceptSocketConnections(
  socketServer: SocketServer,
  context: AppContext,
  handlers: SocketHandler[],
): void {
  socketServer.use((socket, next) => {
    authenticateSocket(context, socket).then(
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
