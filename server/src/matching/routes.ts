import { defineRoute, type Route } from "../core/http/define-route";
import { createPageSchema } from "../core/http/pagination";
import { listIncomingRequests } from "./incoming-requests";
import { incomingRequestSchema } from "./schemas";

export const matchingRoutes: Route[] = [
  defineRoute({
    operationId: "listIncomingRequests",
    summary: "List the requests that await the professional's answer or hold their open offer",
    method: "get",
    path: "/incoming-requests",
    access: { roles: ["professional"] },
    response: createPageSchema(incomingRequestSchema),
    handle: async ({ context, actor }) => ({
      items: await listIncomingRequests(context, actor.userId),
      nextCursor: null,
    }),
  }),
];
