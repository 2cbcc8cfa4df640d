import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";
import { idParamsSchema } from "../core/validation/common-schemas";
import { getDriverView } from "../requests/request-views";
import { serviceRequestSchema } from "../requests/schemas";
import { acceptInvitation, declineInvitation } from "./answer-invitation";
import { hireOffer } from "./hire";
import { getOfferList } from "./list-offers";
import { offerListSchema, sentOfferSchema } from "./schemas";

export const offerRoutes: Route[] = [
  defineRoute({
    operationId: "listOffers",
    summary: "List the open offers of a request, oldest first",
    method: "get",
    path: "/requests/{id}/offers",
    access: { roles: ["driver"] },
    params: idParamsSchema,
    response: offerListSchema,
    handle: ({ context, actor, params }) => getOfferList(context, actor.userId, params.id),
  }),
  defineRoute({
    operationId: "hireOffer",
    summary: "Hire an offer and close the others",
    method: "post",
    path: "/requests/{id}/hire",
    access: { roles: ["driver"] },
    params: idParamsSchema,
    body: z.object({ offerId: z.uuid() }),
    response: serviceRequestSchema,
    handle: async ({ context, actor, params, body }) => {
      await hireOffer(context, actor.userId, params.id, body.offerId);
      return getDriverView(context, actor.userId, params.id);
    },
  }),
  defineRoute({
    operationId: "acceptIncomingRequest",
    summary: "Send an offer at the fixed price",
    method: "post",
    path: "/incoming-requests/{id}/accept",
    access: { roles: ["professional"] },
    params: idParamsSchema,
    response: sentOfferSchema,
    handle: ({ context, actor, params }) => acceptInvitation(context, actor.userId, params.id),
  }),
  defineRoute({
    operationId: "declineIncomingRequest",
    summary: "Decline a request, withdrawing the offer if one is open",
    method: "post",
    path: "/incoming-requests/{id}/decline",
    access: { roles: ["professional"] },
    params: idParamsSchema,
    handle: ({ context, actor, params }) => declineInvitation(context, actor.userId, params.id),
  }),
];
