import { defineRoute, type Route } from "../core/http/define-route";
import { getEarnings } from "./earnings";
import { earningsSchema } from "./schemas";

export const earningsRoutes: Route[] = [
  defineRoute({
    operationId: "getEarnings",
    summary: "Get the professional's recorded payments by day and by method",
    method: "get",
    path: "/me/earnings",
    access: { roles: ["professional"] },
    response: earningsSchema,
    handle: ({ context, actor }) => getEarnings(context, actor.userId),
  }),
];
