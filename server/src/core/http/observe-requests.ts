import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { Logger } from "pino";
import type { AppContext } from "../../context";
import { SECOND_MS } from "../clock";

declare module "express-serve-static-core" {
  interface Locals {
    /** Adds the request id to each line. */
    logger: Logger;
  }
}

/** Gives each request an id, and records one log line and one duration for it. */
export function observeRequests({ logger, metrics }: AppContext): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    const requestId = randomUUID();
    response.setHeader("X-Request-Id", requestId);
    response.locals.logger = logger.child({ requestId });

    response.on("finish", () => {
      // The route's template replaces the URL, which can hold a token, a phone or coordinates.
      const route: string = request.route?.path ?? "unmatched";
      const labels = { method: request.method, route, status: response.statusCode };
      const durationMs = Math.round(stopTimer(labels) * SECOND_MS);
      response.locals.logger.info({ ...labels, durationMs }, "Request completed");
    });
    next();
  };
}
