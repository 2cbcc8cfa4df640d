import type { RequestHandler } from "express";
import multer from "multer";
import { ApiError } from "../core/errors";
import type { BodyParser } from "../core/http/body-parser";

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const parseMultipart = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4, fieldSize: 1024 },
}).single("file");

/** The parser only reads the request into memory, so each of its errors is the client's. */
function convertMultipartError(error: unknown): ApiError {
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
    return new ApiError("payload_too_large", `file exceeds ${MAX_UPLOAD_BYTES} bytes`);
  }
  return new ApiError("invalid_input", `Invalid multipart body (${String(error)})`);
}

/** Puts the uploaded file in `request.body.file`, where the route's body schema validates it. */
const parseUpload: RequestHandler = (request, response, next) => {
  parseMultipart(request, response, (error: unknown) => {
    if (error) return next(convertMultipartError(error));
    if (request.file) request.body.file = new File([new Uint8Array(request.file.buffer)], "upload");
    next();
  });
};

export const UPLOAD_BODY_PARSER: BodyParser = {
  contentType: "multipart/form-data",
  maxBytes: MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
  middleware: parseUpload,
};
