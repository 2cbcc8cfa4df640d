import { defineRoute, type Route } from "../core/http/define-route";
import { createPageSchema } from "../core/http/pagination";
import { reverseGeocode } from "./reverse-geocode";
import {
  coordinatesQuerySchema,
  placeSchema,
  placeSearchQuerySchema,
  reverseGeocodingResultSchema,
} from "./schemas";
import { searchPlaces } from "./search-places";

export const geocodingRoutes: Route[] = [
  defineRoute({
    operationId: "searchPlaces",
    summary: "Find places by name, address, CEP, highway km, coordinates or map link",
    method: "get",
    path: "/geocoding/search",
    access: { roles: "any" },
    query: placeSearchQuerySchema,
    response: createPageSchema(placeSchema),
    handle: async ({ context, query }) => ({
      items: await searchPlaces(context, query),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: "reverseGeocode",
    summary: "Name a position and tell whether it is covered",
    method: "get",
    path: "/geocoding/reverse",
    access: { roles: "any" },
    query: coordinatesQuerySchema,
    response: reverseGeocodingResultSchema,
    handle: ({ context, query }) => reverseGeocode(context, query),
  }),
];
