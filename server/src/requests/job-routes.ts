import { z } from "zod";
import type { AccessRule } from "../core/access";
import { defineRoute, type Route } from "../core/http/define-route";
import { createPageSchema, pageQuerySchema } from "../core/http/pagination";
import { defineSocketHandler } from "../core/realtime/realtime";
import { idParamsSchema } from "../core/validation/common-schemas";
import { cancelJob } from "./cancel-job";
import { listEndedJobs } from "./history";
import { closeJobInputSchema, jobStatusInputSchema } from "./input-schemas";
import { changeJobStatus } from "./job-status";
import { findActiveJobView, getJobView } from "./request-views";
import { jobSchema, requestSummarySchema } from "./schemas";
import { closeStalledJob } from "./stalled-jobs";

// A suspension leaves the professional only a job at `arrived` or later, which they may finish.
const ACTIVE_JOB_ACCESS: AccessRule = { roles: ["professional"], allowsSuspended: true };

export const jobRoutes: Route[] = [
  defineRoute({
    operationId: "listJobs",
    summary: "List the professional's completed and cancelled jobs, latest first",
    method: "get",
    path: "/jobs",
    access: { roles: ["professional"] },
    query: pageQuerySchema,
    response: createPageSchema(requestSummarySchema),
    handle: ({ context, actor, query }) => listEndedJobs(context, actor.userId, query),
  }),
  defineRoute({
    operationId: "getActiveJob",
    summary: "Get the professional's active job, if any",
    method: "get",
    path: "/me/active-job",
    access: ACTIVE_JOB_ACCESS,
    response: z.object({ job: jobSchema.nullable() }),
    handle: async ({ context, actor }) => ({ job: await findActiveJobView(context, actor.userId) }),
  }),
  defineRoute({
    operationId: "getJob",
    summary: "Get a job by the id of its request",
    method: "get",
    path: "/jobs/{id}",
    access: ACTIVE_JOB_ACCESS,
    params: idParamsSchema,
    response: jobSchema,
    handle: ({ context, actor, params }) => getJobView(context, actor.userId, params.id),
  }),
  defineRoute({
    operationId: "changeJobStatus",
    summary: "Move a job to its next stage, like the socket event job:status",
    method: "post",
    path: "/jobs/{id}/status",
    access: ACTIVE_JOB_ACCESS,
    params: idParamsSchema,
    body: jobStatusInputSchema,
    response: jobSchema,
    handle: async ({ context, actor, params, body }) => {
      await changeJobStatus(context, actor.userId, params.id, body);
      return getJobView(context, actor.userId, params.id);
    },
  }),
  defineRoute({
    operationId: "cancelJob",
    summary: "Give up a job before arriving, which restarts the driver's search",
    method: "post",
    path: "/jobs/{id}/cancel",
    access: { roles: ["professional"] },
    params: idParamsSchema,
    handle: ({ context, actor, params }) => cancelJob(context, actor.userId, params.id),
  }),
  defineRoute({
    operationId: "closeStalledJob",
    summary: "Close a stalled job as its professional, from closableAt on",
    method: "post",
    path: "/jobs/{id}/close",
    access: ACTIVE_JOB_ACCESS,
    params: idParamsSchema,
    body: closeJobInputSchema,
    response: jobSchema,
    handle: async ({ context, actor: { userId }, params, body }) => {
      await closeStalledJob(context, { role: "professional", userId }, params.id, body.reason);
      return getJobView(context, userId, params.id);
    },
  }),
];

export const jobStatusHandler = defineSocketHandler({
  name: "job:status",
  access: ACTIVE_JOB_ACCESS,
  payload: z.object({ requestId: z.uuid(), ...jobStatusInputSchema.shape }),
  handle: ({ context, actor, payload }) =>
    changeJobStatus(context, actor.userId, payload.requestId, payload),
});
