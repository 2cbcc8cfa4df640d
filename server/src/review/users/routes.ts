import { runInTransaction } from "../../core/database/transaction";
import { defineRoute, type Route } from "../../core/http/define-route";
import { createPageSchema } from "../../core/http/pagination";
import { idParamsSchema } from "../../core/validation/common-schemas";
import { reasonInputSchema } from "../schemas";
import { userDetailSchema, userSearchQuerySchema, userSummarySchema } from "./schemas";
import { searchUsers } from "./search-users";
import { reinstateUser, suspendUser } from "./suspension";
import { getUserDetail } from "./user-detail";

export const userReviewRoutes: Route[] = [
  defineRoute({
    operationId: "searchUsers",
    summary: "Search users by name, phone, CPF or CNPJ, newest first",
    method: "get",
    path: "/review/users",
    access: { roles: ["reviewer"] },
    query: userSearchQuerySchema,
    response: createPageSchema(userSummarySchema),
    handle: ({ context, query }) => searchUsers(context, query),
  }),
  defineRoute({
    operationId: "getUserDetail",
    summary: "Get a user with their active job, past jobs and reviewer actions",
    method: "get",
    path: "/review/users/{id}",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    response: userDetailSchema,
    handle: ({ context, params }) => getUserDetail(context, params.id),
  }),
  defineRoute({
    operationId: "suspendUser",
    summary: "Suspend a user at once, with a reason that they see",
    method: "post",
    path: "/review/users/{id}/suspend",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    body: reasonInputSchema,
    response: userDetailSchema,
    handle: async ({ context, actor, params, body }) => {
      await runInTransaction(context, (transaction) =>
        suspendUser(transaction, actor.userId, params.id, body.reason),
      );
      return getUserDetail(context, params.id);
    },
  }),
  defineRoute({
    operationId: "reinstateUser",
    summary: "Lift a suspension",
    method: "post",
    path: "/review/users/{id}/reinstate",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    body: reasonInputSchema,
    response: userDetailSchema,
    handle: async ({ context, actor, params, body }) => {
      await runInTransaction(context, (transaction) =>
        reinstateUser(transaction, actor.userId, params.id, body.reason),
      );
      return getUserDetail(context, params.id);
    },
  }),
];
