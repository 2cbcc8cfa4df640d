import type { Logger } from "pino";
import type { Config } from "./core/config";
import type { Database } from "./core/database/client";
import type { Metrics } from "./core/metrics";
import type { RateLimiter } from "./core/rate-limits/rate-limiter";
import type { Realtime } from "./core/realtime/realtime";
import type { ServerServices } from "./services";

/** The first parameter of every domain function that reads or writes state. */
export interface AppContext extends ServerServices {
  config: Config;
  database: Database;
  realtime: Realtime;
  logger: Logger;
  rateLimiter: RateLimiter;
  metrics: Metrics;
}
