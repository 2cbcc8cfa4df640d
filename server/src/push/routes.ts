import { defineRoute, type Route } from "../core/http/define-route";
import { savePushToken } from "./push-tokens";
import { pushTokenInputSchema } from "./schemas";

export const pushRoutes: Route[] = [
  defineRoute({
    operationId: "savePushToken",
    summary: "Register the phone's push token until the session ends",
    method: "put",
    path: "/me/push-token",
    access: { roles: "any", allowsSuspended: true },
    body: pushTokenInputSchema,
    handle: ({ context, actor, body }) => savePushToken(context, actor.sessionId, body),
  }),
];
