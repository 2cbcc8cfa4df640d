import { promisify } from "node:util";
import express, { type Request, type RequestHandler, type Response } from "express";
import { ApiError } from "../errors";

export const MAX_JSON_BODY_BYTES = 32 * 1024;

export interface BodyParser {
  contentType: string;
  /** The largest accepted Content-Length. `middleware` must limit a body that declares none. */
  maxBytes: number;
  middleware: RequestHandler;
}

export const JSON_BODY_PARSER: BodyParser = {
  contentType: "application/json",
  maxBytes: MAX_JSON_BODY_BYTES,
  middleware: express.json({ limit: MAX_JSON_BODY_BYTES, inflate: false }),
};

/** Fills `request.body`. */
export async function parseBody(
  request: Request,
  response: Response,
  { maxBytes, middleware }: BodyParser = JSON_BODY_PARSER,
): Promise<void> {
  // The middleware reports an oversized body only after it has received all of it.
  if (Number(request.headers["content-length"]) > maxBytes) {
    throw new ApiError("payload_too_large", `The body exceeds ${maxBytes} bytes`);
  }
  await promisify(middleware)(request, response);
}
