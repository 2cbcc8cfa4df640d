import { type Request, type RequestHandler, Router } from "express";
import { authenticateToken } from "../../auth/authenticate-token";
import type { AppContext } from "../../context";
import { type Actor, assertAccess } from "../access";
import { getClientNetwork } from "../rate-limits/client-network";
import { parseInput } from "../validation/parse-input";
import { parseBody } from "./body-parser";
import type { Route } from "./define-route";

/** Applies the rate limits and the route's access rule, before any of the body is read. */
async function authorizeRequest(
  context: AppContext,
  route: Route,
  request: Request,
): Promise<Actor | undefined> {
  const { config, rateLimiter } = context;
  await rateLimiter.consume("requestsPerIp", getClientNetwork(request, config.TRUSTED_PROXY_COUNT));
  if (route.access === "public") return undefined;

  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const actor = token ? await authenticateToken(context, token) : undefined;
  assertAccess(actor, route.access);

  await rateLimiter.consume("requestsPerUser", actor.userId);
  return actor;
}

function createRouteHandler(serverContext: AppContext, route: Route): RequestHandler {
  return async (httpRequest, httpResponse) => {
    const context = { ...serverContext, logger: httpResponse.locals.logger };
    const actor = await authorizeRequest(context, route, httpRequest);
    if (route.body) await parseBody(httpRequest, httpResponse, route.bodyParser);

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
