import type { ApiModule } from "../core/api-module";
import { jobCancelledEvent, requestStatusEvent } from "./events";
import { jobRoutes, jobStatusHandler } from "./job-routes";
import { requestRoutes } from "./routes";

export const requestsModule: ApiModule = {
  routes: [...requestRoutes, ...jobRoutes],
  serverEvents: [requestStatusEvent, jobCancelledEvent],
  socketHandlers: [jobStatusHandler],
};
