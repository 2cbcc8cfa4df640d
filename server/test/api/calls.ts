import { createHttpClient } from "../support/http-client";
import type { TestUser } from "../support/users";
import type { Operation } from "./operations";

export interface Call {
  user: TestUser;
  /** Path, query and header parameters by name. They are sent without URL encoding. */
  parameters?: Record<string, string | number>;
  body?: object;
}

/** Creates the records that an operation needs, and returns a call that succeeds. */
export type CallFactory = () => Partial<Call> | Promise<Partial<Call>>;

/** Builds the request of `call`, without its body. */
export function buildRequest(operation: Operation, { user, parameters = {} }: Partial<Call>) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) => String(parameters[name]));
  const request = createHttpClient(user?.token)[operation.method](path);

  for (const { name, in: location } of operation.parameters ?? []) {
    const value = parameters[name];
    if (value !== undefined && location === "query") request.query(`${name}=${value}`);
    if (value !== undefined && location === "header") request.set(name, String(value));
  }
  return request;
}

export function isMultipart(operation: Operation) {
  return "multipart/form-data" in (operation.requestBody?.content ?? {});
}

export function sendCall(operation: Operation, call: Partial<Call>) {
  const request = buildRequest(operation, call);
  if (!isMultipart(operation)) return request.send(call.body);

  for (const [name, value] of Object.entries(call.body ?? {})) {
    if (Buffer.isBuffer(value)) request.attach(name, value, "photo.jpg");
    else request.field(name, value);
  }
  return request;
}
