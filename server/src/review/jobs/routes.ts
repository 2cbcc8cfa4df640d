import { runInTransaction } from "../../core/database/transaction";
import { defineRoute, type Route } from "../../core/http/define-route";
import { idParamsSchema } from "../../core/validation/common-schemas";
import { reasonInputSchema } from "../schemas";
import { closeJobAsReviewer } from "./close-job";
import { reviewedJobSchema } from "./schemas";

export const jobReviewRoutes: Route[] = [
  defineRoute({
    operationId: "closeJobAsReviewer",
    summary: "Close an active request that cannot be finished",
    method: "post",
    path: "/review/requests/{id}/close",
    access: { roles: ["reviewer"] },
    params: idParamsSchema,
    body: reasonInputSchema,
    response: reviewedJobSchema,
    handle: ({ context, actor, params, body }) =>
      runInTransaction(context, (transaction) =>
        closeJobAsReviewer(transaction, actor.userId, params.id, body.reason),
      ),
  }),
];
