import { defineRoute, type Route } from "../core/http/define-route";
import { deleteAccount } from "./delete-account";
import { exportUserData } from "./export-user-data";
import { dataExportSchema } from "./schemas";

export const privacyRoutes: Route[] = [
  defineRoute({
    operationId: "deleteAccount",
    summary: "Delete the account and schedule its erasure; refused during an active request or job",
    method: "delete",
    path: "/me",
    access: { roles: "any", allowsSuspended: true },
    handle: ({ context, actor }) => deleteAccount(context, actor.userId),
  }),
  defineRoute({
    operationId: "exportUserData",
    summary: "Get everything held about the user",
    method: "get",
    path: "/me/export",
    access: { roles: "any", allowsSuspended: true },
    response: dataExportSchema,
    handle: ({ context, actor }) => exportUserData(context, actor.userId),
  }),
];
