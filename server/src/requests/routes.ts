import { z } from "zod";
import type { AccessRule } from "../core/access";
import { defineRoute, type Route } from "../core/http/define-route";
import { createPageSchema, pageQuerySchema } from "../core/http/pagination";
import { idParamsSchema } from "../core/validation/common-schemas";
import { cancelRequest } from "./cancellation";
import { createRequest } from "./create-request";
import { listDriverRequests, listRecentDropoffs } from "./history";
import { closeJobInputSchema, idempotencyHeadersSchema, requestInputSchema } from "./input-schemas";
import { requestLocationSchema } from "./locations";
import { findActiveDriverView, getDriverView } from "./request-views";
import { retryRequest } from "./retry-request";
import { requestSummarySchema, serviceRequestSchema } from "./schemas";
import { closeStalledJob } from "./stalled-jobs";

// A job at `arrived` or later goes on after the driver's suspension.
const ACTIVE_JOB_ACCESS: AccessRule = { roles: ["driver"], allowsSuspended: true };

export const requestRoutes: Route[] = [
  defineRoute({
    operationId: "createRequest",
    summary: "Request help and notify the nearest professionals",
    method: "post",
    path: "/requests",
    access: { roles: ["driver"] },
    headers: idempotencyHeadersSchema,
    body: requestInputSchema,
    response: serviceRequestSchema,
    status: 201,
    handle: async ({ context, actor, headers, body }) => {
      const requestId = await createRequest(context, {
        driverId: actor.userId,
        idempotencyKey: headers["idempotency-key"],
        input: body,
      });
      return getDriverView(context, actor.userId, requestId);
    },
  }),
  defineRoute({
    operationId: "listRequests",
    summary: "List the driver's requests, newest first",
    method: "get",
    path: "/requests",
    access: { roles: ["driver"] },
    query: pageQuerySchema,
    response: createPageSchema(requestSummarySchema),
    handle: ({ context, actor, query }) => listDriverRequests(context, actor.userId, query),
  }),
  defineRoute({
    operationId: "getActiveRequest",
    summary: "Get the driver's active request, if any",
    method: "get",
    path: "/me/active-request",
    access: ACTIVE_JOB_ACCESS,
    response: z.object({ request: serviceRequestSchema.nullable() }),
    handle: async ({ context, actor }) => ({
      request: await findActiveDriverView(context, actor.userId),
    }),
  }),
  defineRoute({
    operationId: "listRecentDropoffs",
    summary: "List the driver's latest drop-offs",
    method: "get",
    path: "/me/recent-dropoffs",
    access: { roles: ["driver"] },
    response: createPageSchema(requestLocationSchema),
    handle: async ({ context, actor }) => ({
      items: await listRecentDropoffs(context, actor.userId),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: "getRequest",
    summary: "Get one of the driver's requests",
    method: "get",
    path: "/requests/{id}",
    access: ACTIVE_JOB_ACCESS,
    params: idParamsSchema,
    response: serviceRequestSchema,
    handle: ({ context, actor, params }) => getDriverView(context, actor.userId, params.id),
  }),
  defineRoute({
    operationId: "cancelRequest",
    summary: "Cancel a request before the professional arrives",
    method: "post",
    path: "/requests/{id}/cancel",
    access: { roles: ["driver"] },
    params: idParamsSchema,
    response: serviceRequestSchema,
    handle: async ({ context, actor, params }) => {
      await cancelRequest(context, actor.userId, params.id);
      return getDriverView(context, actor.userId, params.id);
    },
  }),
  defineRoute({
    operationId: "retryRequest",
    summary: "Search again for an expired request, at searchRadiusKm or nextSearchRadiusKm",
    method: "post",
    path: "/requests/{id}/retry",
    access: { roles: ["driver"] },
    params: idParamsSchema,
    body: z.object({ radiusKm: z.int() }),
    response: serviceRequestSchema,
    handle: async ({ context, actor, params, body }) => {
      await retryRequest(context, actor.userId, params.id, body.radiusKm);
      return getDriverView(context, actor.userId, params.id);
    },
  }),
  defineRoute({
    operationId: "closeStalledRequest",
    summary: "Close a stalled job as its driver, from closableAt on",
    method: "post",
    path: "/requests/{id}/close",
    access: ACTIVE_JOB_ACCESS,
    params: idParamsSchema,
    body: closeJobInputSchema,
    response: serviceRequestSchema,
    handle: async ({ context, actor: { userId }, params, body }) => {
      await closeStalledJob(context, { role: "driver", userId }, params.id, body.reason);
      return getDriverView(context, userId, params.id);
    },
  }),
];
