import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";
import { createPageSchema, pageQuerySchema } from "../core/http/pagination";
import { idParamsSchema } from "../core/validation/common-schemas";
import { createReport, listOwnReports } from "./reports";
import { reportInputSchema, reportSchema } from "./schemas";

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: "createReport",
    summary: "Report a problem with an active or past job; a repeat returns the first report",
    method: "post",
    path: "/requests/{id}/reports",
    access: { roles: ["driver", "professional"] },
    params: idParamsSchema,
    body: reportInputSchema,
    response: reportSchema,
    status: 201,
    handle: ({ context, actor, params, body }) =>
      createReport(context, actor.userId, params.id, body),
  }),
  defineRoute({
    operationId: "listOwnReports",
    summary: "List the user's reports with their outcomes, newest first",
    method: "get",
    path: "/me/reports",
    access: { roles: ["driver", "professional"], allowsSuspended: true },
    query: pageQuerySchema.extend({ requestId: z.uuid().optional() }),
    response: createPageSchema(reportSchema),
    handle: ({ context, actor, query }) => listOwnReports(context, actor.userId, query),
  }),
];
