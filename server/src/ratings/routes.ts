import { ROLES } from "../core/access";
import { defineRoute, type Route } from "../core/http/define-route";
import { pageQuerySchema } from "../core/http/pagination";
import { idParamsSchema } from "../core/validation/common-schemas";
import { getReceivedRatings } from "./received-ratings";
import { saveRating } from "./save-rating";
import { ratingInputSchema, ratingPageSchema, ratingSchema } from "./schemas";

export const ratingRoutes: Route[] = [
  defineRoute({
    operationId: "saveRating",
    summary: "Rate a completed request, or edit the rating within 24 hours",
    method: "put",
    path: "/requests/{id}/rating",
    access: { roles: ["driver"] },
    params: idParamsSchema,
    body: ratingInputSchema,
    response: ratingSchema,
    handle: ({ context, actor, params, body }) =>
      saveRating(context, actor.userId, params.id, body),
  }),
  defineRoute({
    operationId: "listRatings",
    summary: "List the ratings that a professional received, with their distribution",
    method: "get",
    path: "/professionals/{id}/ratings",
    access: { roles: ROLES },
    params: idParamsSchema,
    query: pageQuerySchema,
    response: ratingPageSchema,
    handle: ({ context, actor, params, query }) =>
      getReceivedRatings(context, actor, params.id, query),
  }),
];
