import { sql } from "drizzle-orm";
import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";

const healthSchema = z.object({ status: z.literal("ok") }).meta({ id: "Health" });
const HEALTHY = { status: "ok" } as const;

export const healthRoutes: Route[] = [
  defineRoute({
    operationId: "checkReadiness",
    summary: "Readiness: 200 when the database answers, otherwise 503",
    method: "get",
    path: "/health",
    access: "public",
    response: healthSchema,
    async handle({ context }) {
      await context.database.execute(sql`select 1`);
      return HEALTHY;
    },
  }),
  defineRoute({
    operationId: "checkLiveness",
    summary: "Liveness: 200 while the process serves requests",
    method: "get",
    path: "/health/live",
    access: "public",
    response: healthSchema,
    handle: async () => HEALTHY,
  }),
];
