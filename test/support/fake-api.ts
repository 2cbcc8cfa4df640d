import type { ErrorBody, ErrorCode } from "@/lib/api/generated";

export interface ApiCall {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Keys are lowercase. */
  headers: Record<string, unknown>;
  body: Record<string, unknown>;
}

/** A JSON body, one of the special replies below, or a function that returns either. */
export type ApiStub = ((call: ApiCall) => unknown) | object | symbol | null;

/** Stubs by route, such as "GET /requests/{id}". */
export type ApiStubs = Record<string, ApiStub>;

export const NETWORK_ERROR = Symbol("network error");
export const NO_RESPONSE = () => new Promise(() => undefined);

class ErrorReply {
  constructor(readonly body: ErrorBody) {}
}

export function createErrorReply(code: ErrorCode, fields?: ErrorBody["fields"]) {
  return new ErrorReply({ code, message: code, fields });
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

function matchesRoute(route: string, { method, path }: ApiCall) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`).test(`${method} ${path}`);
}

/** Answers the app's HTTP calls in screen tests and screenshots. */
export class FakeApi {
  readonly calls: ApiCall[] = [];
  readonly unstubbedRoutes: string[] = [];

  constructor(private stubs: ApiStubs) {}

  stub(stubs: ApiStubs) {
    this.stubs = { ...this.stubs, ...stubs };
  }

  listCalls(route: string) {
    return this.calls.filter((call) => matchesRoute(route, call));
  }

  /** Resolves with null for a network error. */
  async respond(call: ApiCall): Promise<{ status: number; body: unknown } | null> {
    this.calls.push(call);
    const exactRoute = `${call.method} ${call.path}`;
    const route =
      exactRoute in this.stubs
        ? exactRoute
        : Object.keys(this.stubs).find((key) => matchesRoute(key, call));
    if (!route) {
      this.unstubbedRoutes.push(exactRoute);
      return null;
    }

    const stub = this.stubs[route];
    const reply = typeof stub === "function" ? await stub(call) : stub;
    if (reply === NETWORK_ERROR) return null;
    return reply instanceof ErrorReply
      ? { status: 400, body: reply.body }
      : { status: 200, body: reply };
  }
}
