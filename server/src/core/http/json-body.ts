import express, { type RequestHandler } from "express";
import { ApiError } from "../errors";

export const MAX_JSON_BODY_BYTES = 32 * 1024;

const parseJson = express.json({ limit: MAX_JSON_BODY_BYTES, inflate: false });

export const parseJsonBody: RequestHandler = (request, response, next) => {
  // express.json reports an oversized body only after it has received all of it.
  if (Number(request.headers["content-length"]) > MAX_JSON_BODY_BYTES) {
    throw new ApiError("payload_too_large", `The body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  }
  parseJson(request, response, next);
};
