import express, { type ErrorRequestHandler, type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { AppContext } from "../../context";
import { SECOND_MS } from "../clock";
import { convertToApiError } from "../convert-to-api-error";
import { NotFoundError, RateLimitError } from "../errors";
import { createRouter } from "./create-router";
import type { Route } from "./define-route";
import { observeRequests } from "./observe-requests";

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const apiError = convertToApiError(error, response.locals.logger);
  if (apiError instanceof RateLimitError) {
    response.setHeader("Retry-After", Math.ceil(apiError.retryAfterMs / SECOND_MS));
  }
  // A handler may have set another content type before it failed.
  response.status(apiError.status).type("json").json(apiError.toBody());
};

export function createApp(
  context: AppContext,
  routes: Route[],
  middleware: RequestHandler[],
): Express {
  const app = express();
  app.set("etag", false);
  app.use(observeRequests(context), helmet(), ...middleware, createRouter(context, routes));
  app.use((request) => {
    throw new NotFoundError("Route", `${request.method} ${request.path}`);
  });
  app.use(sendError);
  return app;
}
