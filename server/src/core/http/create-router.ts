import { promisify } from "node:util";
import express, { type Request, type RequestHandler, Router } from "express";
import { findActorByToken } from "../../auth/sessions";
import type { AppContext } from "../../context";
import { type Actor, assertAccess } from "../access";
import { parseInput } from "../validation/parse-input";
import type { Route } from "./define-route";

const parseJsonBody = express.json({ limit: "32kb" });

async function authorizeRequest(
  context: AppContext,
  route: Route,
  request: Request,
): Promise<Actor | undefined> {
  if (route.access === "public") return undefined;

  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const actor = token ? await findActorByToken(context, token) : undefined;
  assertAccess(actor, route.access);
  return actor;
}

function createRouteHandler(context: AppContext, route: Route): RequestHandler {
  const parseBody = promisify(route.bodyParser?.middleware ?? parseJsonBody);

  return async (httpRequest, httpResponse) => {
    const actor = await authorizeRequest(context, route, httpRequest);
    if (route.body) await parseBody(httpRequest, httpResponse);

    const result = await route.handle({
      context,
      actor,
      params: route.params && parseInput(route.params, httpRequest.params),
      query: route.query && parseInput(route.query, httpRequest.query),
      headers: route.headers && parseInput(route.headers, httpRequest.headers),
      body: route.body && parseInput(route.body, httpRequest.body ?? {}),
      httpRequest,
      httpResponse,
    });
    if (route.responseContentType) return;

    // The app derives countdowns from this header, because the device clock may be wrong.
    httpResponse.set({
      "X-Server-Time": context.clock.now().toISOString(),
      "Cache-Control": "no-store",
    });
    if (route.response) httpResponse.status(route.status ?? 200).json(route.response.parse(result));
    else httpResponse.status(204).end();
  };
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](
      route.path.replace(/\{(\w+)\}/g, ":$1"),
      createRouteHandler(context, route),
    );
  }
  return router;
}
