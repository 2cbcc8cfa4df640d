import type { AccessRule } from "../core/access";
import { defineRoute, type Route } from "../core/http/define-route";
import { defineSocketHandler } from "../core/realtime/realtime";
import { getPresence, savePresence } from "./presence";
import { recordPing } from "./record-ping";
import { pingSchema, presenceInputSchema, presenceSchema } from "./schemas";

// A suspended professional is offline, so only the pings of a job that they are finishing count.
const PING_ACCESS: AccessRule = { roles: ["professional"], allowsSuspended: true };

export const trackingRoutes: Route[] = [
  defineRoute({
    operationId: "getPresence",
    summary: "Get whether the professional is online",
    method: "get",
    path: "/me/presence",
    access: { roles: ["professional"], allowsSuspended: true },
    response: presenceSchema,
    handle: ({ context, actor }) => getPresence(context, actor.userId),
  }),
  defineRoute({
    operationId: "savePresence",
    summary: "Go online or offline",
    method: "put",
    path: "/me/presence",
    access: { roles: ["professional"] },
    body: presenceInputSchema,
    response: presenceSchema,
    handle: ({ context, actor, body }) => savePresence(context, actor.userId, body),
  }),
  defineRoute({
    operationId: "sendPing",
    summary: "Report the professional's position, like the socket event pro:ping",
    method: "post",
    path: "/me/pings",
    access: PING_ACCESS,
    body: pingSchema,
    handle: ({ context, actor, body }) => recordPing(context, actor.userId, body),
  }),
];

export const pingHandler = defineSocketHandler({
  name: "pro:ping",
  access: PING_ACCESS,
  payload: pingSchema,
  handle: ({ context, actor, payload }) => recordPing(context, actor.userId, payload),
});
