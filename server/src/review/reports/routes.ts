import { defineRoute, type Route } from "../../core/http/define-route";
import { idParamsSchema } from "../../core/validation/common-schemas";
import { getReportDetail } from "./report-detail";
import { listReports } from "./report-summaries";
import { resolveReport } from "./resolve-report";
import {
  reportDetailSchema,
  reportPageSchema,
  reportQuerySchema,
  resolutionInputSchema,
} from "./schemas";

export const reportReviewRoutes: Route[] = [
  defineRoute({
    operationId: "listReports",
    summary: "List the open reports, oldest first, or the resolved ones, newest first",
    method: "get",
    path: "/review/reports",
    access: { roles: ["reviewer"] },
    query: reportQuerySchema,
    response: reportPageSchema,
    handle: ({ context, query }) => listReports(context, query),
  }),
  defineRoute({
    operationId: "getReportDetail",
    summary: "Get a report with its job and the history of both parties",
    method: "get",
    path: "/review/reports/{id}",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    response: reportDetailSchema,
    handle: ({ context, params }) => getReportDetail(context, params.id),
  }),
  defineRoute({
    operationId: "resolveReport",
    summary: "Resolve a report; the outcome can close the job or suspend the reported user",
    method: "post",
    path: "/review/reports/{id}/resolve",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    body: resolutionInputSchema,
    response: reportDetailSchema,
    handle: async ({ context, actor, params, body }) => {
      await resolveReport(context, actor.userId, params.id, body);
      return getReportDetail(context, params.id);
    },
  }),
];
