import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from "zod-openapi";
import type { ApiModule } from "../api-module";
import { errorBodySchema } from "../errors";
import { JSON_BODY_PARSER } from "./body-parser";
import type { Route } from "./define-route";

const NO_PARAMETERS = z.object({});

function describeSuccess({
  response,
  responseContentType,
  status,
}: Route): ZodOpenApiResponsesObject {
  if (responseContentType) {
    const schema = { type: "string", format: "binary" } as const;
    return { 200: { description: "Success", content: { [responseContentType]: { schema } } } };
  }
  if (!response) return { 204: { description: "Success" } };
  return {
    [status ?? 200]: {
      description: "Success",
      content: { "application/json": { schema: response } },
    },
  };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const bodyContentType = (route.bodyParser ?? JSON_BODY_PARSER).contentType;
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === "public" ? [] : [{ sessionToken: [] }],
    "x-access": route.access,
    requestParams: {
      path: route.params ?? NO_PARAMETERS,
      query: route.query ?? NO_PARAMETERS,
      header: route.headers ?? NO_PARAMETERS,
    },
    requestBody: route.body && {
      required: true,
      content: { [bodyContentType]: { schema: route.body } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: "Error",
        content: { "application/json": { schema: errorBodySchema } },
      },
    },
  };
}

function describeEvents(events: { name: string; payload: z.ZodType }[]): z.ZodObject {
  return z.object(Object.fromEntries(events.map(({ name, payload }) => [name, payload])));
}

export function createOpenApiDocument(api: Required<ApiModule>): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of api.routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }

  return createDocument(
    {
      openapi: "3.1.0",
      info: { title: "Pisca API", version: "1.0.0" },
      paths,
      components: {
        securitySchemes: { sessionToken: { type: "http", scheme: "bearer" } },
        schemas: {
          ...api.schemas,
          ServerEvents: describeEvents(api.serverEvents).meta({ unusedIO: "output" }),
          ClientEvents: describeEvents(api.socketHandlers).meta({ unusedIO: "input" }),
        },
      },
    },
    // Without this, an object used in both a request and a response becomes two components.
    {
      override({ jsonSchema }) {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    },
  );
}
