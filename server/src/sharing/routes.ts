import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";
import { idParamsSchema } from "../core/validation/common-schemas";
import { selectPageLocale, sendFont, sendSharePage } from "./page/send-page";
import { createShareUrl, findShareUrl, revokeShareLink } from "./share-links";
import { findSharedJob } from "./shared-job";

export const sharingRoutes: Route[] = [
  defineRoute({
    operationId: "createShareLink",
    summary: "Create the public link of an active job, or get the existing one",
    method: "post",
    path: "/requests/{id}/share",
    access: { roles: ["driver"] },
    params: idParamsSchema,
    response: z.object({ url: z.string() }),
    status: 201,
    handle: async ({ context, actor, params }) => ({
      url: await createShareUrl(context, actor.userId, params.id),
    }),
  }),
  defineRoute({
    operationId: "getShareLink",
    summary: "Get the public link of a request; url is null when it has none",
    method: "get",
    path: "/requests/{id}/share",
    access: { roles: ["driver"], allowsSuspended: true },
    params: idParamsSchema,
    response: z.object({ url: z.string().nullable() }),
    handle: async ({ context, actor, params }) => ({
      url: await findShareUrl(context, actor.userId, params.id),
    }),
  }),
  defineRoute({
    operationId: "revokeShareLink",
    summary: "Revoke the public link of a request",
    method: "delete",
    path: "/requests/{id}/share",
    access: { roles: ["driver"], allowsSuspended: true },
    params: idParamsSchema,
    handle: ({ context, actor, params }) => revokeShareLink(context, actor.userId, params.id),
  }),
  defineRoute({
    operationId: "getSharePage",
    summary: "Get the page behind a public link; an unknown token gets a page with status 404",
    method: "get",
    path: "/share/{token}",
    access: "public",
    params: z.object({ token: z.string() }),
    query: z.object({ lang: z.string().optional() }),
    responseContentType: "text/html",
    handle: async ({ context, params, query, httpRequest, httpResponse }) => {
      const job = await findSharedJob(context, params.token);
      sendSharePage(httpResponse, job, selectPageLocale(httpRequest, query.lang));
    },
  }),
  defineRoute({
    operationId: "getSharePageFont",
    summary: "Get the font of the share page",
    method: "get",
    path: "/share/fonts/inter.woff2",
    access: "public",
    responseContentType: "font/woff2",
    handle: ({ httpResponse }) => sendFont(httpResponse),
  }),
];
