import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";
import { createPageSchema } from "../core/http/pagination";
import { searchCities } from "./cities";
import {
  listCoverageCities,
  listCoverageStates,
  setCityCoverage,
  setStateCoverage,
} from "./coverage-review";
import {
  citySchema,
  citySearchQuerySchema,
  coverageCityQuerySchema,
  coverageCitySchema,
  coverageInputSchema,
  coverageStateSchema,
  ibgeCodeSchema,
  stateCodeSchema,
} from "./schemas";

export const coverageRoutes: Route[] = [
  defineRoute({
    operationId: "searchCities",
    summary: "Find any Brazilian city by name",
    method: "get",
    path: "/cities",
    access: { roles: "any" },
    query: citySearchQuerySchema,
    response: createPageSchema(citySchema),
    handle: async ({ context, query }) => ({
      items: await searchCities(context, query.query),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: "listCoverageStates",
    summary: "List the 27 states with their counts of covered cities",
    method: "get",
    path: "/coverage/states",
    access: { roles: ["reviewer"] },
    response: createPageSchema(coverageStateSchema),
    handle: async ({ context }) => ({ items: await listCoverageStates(context), nextCursor: null }),
  }),
  defineRoute({
    operationId: "setStateCoverage",
    summary: "Turn coverage on or off for every city of a state",
    method: "put",
    path: "/coverage/states/{state}",
    access: { roles: ["reviewer"] },
    params: z.object({ state: stateCodeSchema }),
    body: coverageInputSchema,
    response: coverageStateSchema,
    handle: ({ context, actor, params, body }) =>
      setStateCoverage(context, params.state, { ...body, reviewerId: actor.userId }),
  }),
  defineRoute({
    operationId: "listCoverageCities",
    summary: "List cities by name, filtered by state and by name",
    method: "get",
    path: "/coverage/cities",
    access: { roles: ["reviewer"] },
    query: coverageCityQuerySchema,
    response: createPageSchema(coverageCitySchema),
    handle: ({ context, query }) => listCoverageCities(context, query),
  }),
  defineRoute({
    operationId: "setCityCoverage",
    summary: "Turn coverage on or off for one city",
    method: "put",
    path: "/coverage/cities/{ibgeCode}",
    access: { roles: ["reviewer"] },
    params: z.object({ ibgeCode: ibgeCodeSchema }),
    body: coverageInputSchema,
    response: coverageCitySchema,
    handle: ({ context, actor, params, body }) =>
      setCityCoverage(context, params.ibgeCode, { ...body, reviewerId: actor.userId }),
  }),
];
