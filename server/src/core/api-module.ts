import type { z } from "zod";
import type { Route } from "./http/define-route";
import type { JobHandler } from "./jobs/define-job";
import type { ServerEvent, SocketHandler } from "./realtime/realtime";

/** What one domain directory exposes. */
export interface ApiModule {
  routes?: Route[];
  serverEvents?: ServerEvent[];
  socketHandlers?: SocketHandler[];
  jobHandlers?: JobHandler[];
  /** Schemas that the app needs although no route or event refers to them, by component name. */
  schemas?: Record<string, z.ZodType>;
}

export function mergeModules(modules: ApiModule[]): Required<ApiModule> {
  return {
    routes: modules.flatMap((module) => module.routes ?? []),
    serverEvents: modules.flatMap((module) => module.serverEvents ?? []),
    socketHandlers: modules.flatMap((module) => module.socketHandlers ?? []),
    jobHandlers: modules.flatMap((module) => module.jobHandlers ?? []),
    schemas: Object.fromEntries(modules.flatMap((module) => Object.entries(module.schemas ?? {}))),
  };
}
