import express, { type ErrorRequestHandler, type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { AppContext } from "../../context";
import { convertToApiError } from "../convert-to-api-error";
import { NotFoundError } from "../errors";
import { createRouter } from "./create-router";
import type { Route } from "./define-route";

export function createApp(
  context: AppContext,
  routes: Route[],
  middleware: RequestHandler[],
): Express {
  const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
    const apiError = convertToApiError(error, context.logger);
    response.status(apiError.status).json(apiError.toBody());
  };

  const app = express();
  app.set("etag", false);
  app.use(helmet(), ...middleware, createRouter(context, routes));
  app.use((request) => {
    throw new NotFoundError("Route", `${request.method} ${request.path}`);
  });
  app.use(sendError);
  return app;
}
