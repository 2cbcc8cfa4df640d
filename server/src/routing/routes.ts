import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";
import { coordinatesQuerySchema } from "../geocoding/schemas";
import { roadRouteSchema } from "./route-calculator";

const { lat, lng } = coordinatesQuerySchema.shape;

export const routingRoutes: Route[] = [
  defineRoute({
    operationId: "getRoute",
    summary: "Calculate the road distance and geometry between two positions",
    method: "get",
    path: "/routes",
    access: { roles: "any" },
    query: z.object({ fromLat: lat, fromLng: lng, toLat: lat, toLng: lng }),
    response: roadRouteSchema,
    handle: ({ context, query }) =>
      context.routeCalculator.calculateRoute(
        { lat: query.fromLat, lng: query.fromLng },
        { lat: query.toLat, lng: query.toLng },
      ),
  }),
];
