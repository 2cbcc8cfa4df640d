import type { Request, Response } from "express";
import type { z } from "zod";
import type { AppContext } from "../../context";
import type { AccessRule, Actor } from "../access";
import type { BodyParser } from "./body-parser";

type Access = AccessRule | "public";
type OptionalSchema = z.ZodType | undefined;
type OptionalObjectSchema = z.ZodObject | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface Route<
  RouteAccess extends Access = Access,
  Params extends OptionalObjectSchema = OptionalObjectSchema,
  Query extends OptionalObjectSchema = OptionalObjectSchema,
  Headers extends OptionalObjectSchema = OptionalObjectSchema,
  Body extends OptionalSchema = OptionalSchema,
  Output extends OptionalSchema = OptionalSchema,
> {
  /** The function name in the app's generated client. */
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI notation: /vehicles/{id}. */
  path: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  /** Keys are lowercase header names. */
  headers?: Headers;
  body?: Body;
  /** Replaces the JSON body parser, for example with a multipart one. It runs after the access check. */
  bodyParser?: BodyParser;
  /** Filters the handler's result. Without it the response is 204. */
  response?: Output;
  /** For a response that is not JSON: the handler sends it through `httpResponse`. */
  responseContentType?: string;
  status?: 201;
  handle(input: {
    context: AppContext;
    actor: RouteAccess extends "public" ? undefined : Actor;
    params: Parsed<Params>;
    query: Parsed<Query>;
    headers: Parsed<Headers>;
    body: Parsed<Body>;
    httpRequest: Request;
    httpResponse: Response;
  }): Promise<Output extends z.ZodType ? z.input<Output> : void>;
}

/** Infers the handler's types from the schemas, which also drive validation and openapi.json. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Headers extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Output extends OptionalSchema = undefined,
>(route: Route<RouteAccess, Params, Query, Headers, Body, Output>): Route {
  return route;
}
