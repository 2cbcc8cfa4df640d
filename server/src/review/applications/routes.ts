import { defineRoute, type Route } from "../../core/http/define-route";
import { pageQuerySchema } from "../../core/http/pagination";
import { idParamsSchema } from "../../core/validation/common-schemas";
import { getApplication, listApplications } from "./applications";
import { decideApplication } from "./decide-application";
import {
  applicationDetailSchema,
  applicationPageSchema,
  approvalInputSchema,
  rejectionInputSchema,
} from "./schemas";

export const applicationReviewRoutes: Route[] = [
  defineRoute({
    operationId: "listApplications",
    summary: "List the pending applications, oldest first",
    method: "get",
    path: "/review/applications",
    access: { roles: ["reviewer"] },
    query: pageQuerySchema,
    response: applicationPageSchema,
    handle: ({ context, query }) => listApplications(context, query),
  }),
  defineRoute({
    operationId: "getApplication",
    summary: "Get a professional's application with duplicate warnings and earlier decisions",
    method: "get",
    path: "/review/applications/{id}",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    response: applicationDetailSchema,
    handle: ({ context, params }) => getApplication(context, params.id),
  }),
  defineRoute({
    operationId: "approveApplication",
    summary: "Approve the version of an application that the reviewer saw",
    method: "post",
    path: "/review/applications/{id}/approve",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    body: approvalInputSchema,
    response: applicationDetailSchema,
    handle: ({ context, actor, params, body }) =>
      decideApplication(context, actor.userId, params.id, { ...body, status: "approved" }),
  }),
  defineRoute({
    operationId: "rejectApplication",
    summary: "Reject an application with a reason that the applicant sees",
    method: "post",
    path: "/review/applications/{id}/reject",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    body: rejectionInputSchema,
    response: applicationDetailSchema,
    handle: ({ context, actor, params, body }) =>
      decideApplication(context, actor.userId, params.id, { ...body, status: "rejected" }),
  }),
];
