import { assertAccess } from "../core/access";
import { defineRoute, type Route } from "../core/http/define-route";
import { idParamsSchema } from "../core/validation/common-schemas";
import { createDocument } from "./documents";
import { UPLOAD_BODY_PARSER } from "./parse-upload";
import { readDocument } from "./read-document";
import { documentInputSchema, documentSchema } from "./schemas";

export const documentRoutes: Route[] = [
  defineRoute({
    operationId: "uploadDocument",
    summary: "Upload a JPEG, PNG or WebP image of up to 10 MB",
    method: "post",
    path: "/documents",
    access: { roles: ["driver", "professional"] },
    body: documentInputSchema,
    bodyParser: UPLOAD_BODY_PARSER,
    response: documentSchema,
    status: 201,
    handle: ({ context, actor, body }) => {
      if (body.kind !== "report_photo") assertAccess(actor, { roles: ["professional"] });
      return createDocument(context, actor.userId, body);
    },
  }),
  defineRoute({
    operationId: "getDocumentImage",
    summary: "Get an image: one's own, any for a reviewer, an approved truck photo for a driver",
    method: "get",
    path: "/documents/{id}",
    access: { roles: "any", allowsSuspended: true },
    params: idParamsSchema,
    responseContentType: "image/jpeg",
    handle: async ({ context, actor, params, httpResponse }) => {
      const content = await readDocument(context, actor, params.id);
      httpResponse.set("Cache-Control", "private, no-store").type("image/jpeg").send(content);
    },
  }),
];
