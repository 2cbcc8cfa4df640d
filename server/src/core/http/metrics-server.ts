import express from "express";
import { collectDefaultMetrics, type Registry } from "prom-client";
import { createHttpServer, listenOnPort } from "./http-server";

/** Serves GET /metrics until the process exits, and returns the bound port. */
export function startMetricsServer(
  registry: Registry,
  port: number,
  host: string,
): Promise<number> {
  collectDefaultMetrics({ register: registry });
  const app = express().get("/metrics", async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return listenOnPort(createHttpServer(app), port, host);
}
