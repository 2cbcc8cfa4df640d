import type { z } from "zod";
import type { AppContext } from "../../context";
import type { AccessRule, Actor } from "../access";

/** An event that the server sends. Its payload is filtered through the schema. */
export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

export interface Realtime {
  emit<Payload extends z.ZodType>(
    userIds: string[],
    event: ServerEvent<Payload>,
    payload: z.input<Payload>,
  ): void;
  disconnectSessions(sessionIds: string[]): void;
}

/** An event that a client sends. The acknowledgement is `{ error: ErrorBody | null }`. */
export interface SocketHandler<Payload extends z.ZodType = z.ZodType> {
  name: string;
  /** Checked against the actor as of connect time; `handle` must check for a later suspension. */
  access: AccessRule;
  payload: Payload;
  handle(input: { context: AppContext; actor: Actor; payload: z.output<Payload> }): Promise<void>;
}

export function defineSocketHandler<Payload extends z.ZodType>(
  handler: SocketHandler<Payload>,
): SocketHandler {
  return handler;
}
