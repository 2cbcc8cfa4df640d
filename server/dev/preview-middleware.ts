import cors from "cors";
import type { RequestHandler } from "express";
import helmet from "helmet";

/** The browser preview runs on another origin than the server. The phone app needs none of this. */
export const previewMiddleware: RequestHandler[] = [
  cors({ exposedHeaders: ["X-Server-Time", "Retry-After"], maxAge: 3600 }),
  helmet.crossOriginResourcePolicy({ policy: "cross-origin" }),
];
