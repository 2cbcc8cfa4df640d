import type pg from "pg";
import { Counter, Gauge, Histogram, Registry } from "prom-client";

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<"method" | "route" | "status">;
  jobCount: Counter<"name" | "outcome">;
}

export function createMetrics(pool: pg.Pool, getSocketCount: () => number): Metrics {
  const registry = new Registry();
  const registers = [registry];

  function registerGauge(name: string, help: string, getValue: () => number): void {
    const gauge: Gauge = new Gauge({ name, help, registers, collect: () => gauge.set(getValue()) });
  }
  registerGauge("pisca_sockets", "Connected sockets", getSocketCount);
  registerGauge("pisca_database_connections", "Open pooled connections", () => pool.totalCount);
  registerGauge(
    "pisca_database_queue_length",
    "Queries waiting for a connection",
    () => pool.waitingCount,
  );

  return {
    registry,
    requestDuration: new Histogram({
      name: "pisca_http_request_duration_seconds",
      help: "Duration of HTTP requests",
      labelNames: ["method", "route", "status"],
      registers,
    }),
    jobCount: new Counter({
      name: "pisca_jobs_total",
      help: "Finished job attempts",
      labelNames: ["name", "outcome"],
      registers,
    }),
  };
}
