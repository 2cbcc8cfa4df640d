import { getTableName } from "drizzle-orm";
import type pg from "pg";
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../clock";
import type { Config } from "../config";
import { RateLimitError } from "../errors";
import { rateLimits } from "./tables";

type LimitName =
  "codesPerPhone" | "codesPerIp" | "requestsPerUser" | "requestsPerIp" | "socketMessagesPerUser";

export interface RateLimiter {
  /** Counts one use by `key`, and throws a RateLimitError when that exceeds the limit. */
  consume(limitName: LimitName, key: string): Promise<void>;
  /** Reverts one `consume`. */
  refund(limitName: LimitName, key: string): Promise<void>;
}

/** Hourly limits are shared through PostgreSQL. Limits per minute count within one instance. */
export function createRateLimiter(config: Config, pool: pg.Pool): RateLimiter {
  const createHourlyLimiter = (keyPrefix: string, points: number): RateLimiterAbstract =>
    new RateLimiterPostgres({
      storeClient: pool,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix,
      points,
      duration: HOUR_MS / SECOND_MS,
    });
  const createMinuteLimiter = (points: number): RateLimiterAbstract =>
    new RateLimiterMemory({ points, duration: MINUTE_MS / SECOND_MS });

  const limiters: Record<LimitName, RateLimiterAbstract> = {
    codesPerPhone: createHourlyLimiter("codesPerPhone", config.MAX_CODES_PER_PHONE_PER_HOUR),
    codesPerIp: createHourlyLimiter("codesPerIp", config.MAX_CODES_PER_IP_PER_HOUR),
    requestsPerUser: createMinuteLimiter(config.MAX_REQUESTS_PER_USER_PER_MINUTE),
    requestsPerIp: createMinuteLimiter(config.MAX_REQUESTS_PER_IP_PER_MINUTE),
    socketMessagesPerUser: createMinuteLimiter(config.MAX_SOCKET_MESSAGES_PER_USER_PER_MINUTE),
  };

  return {
    async consume(limitName, key) {
      try {
        await limiters[limitName].consume(key);
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? new RateLimitError(limitName, error.msBeforeNext)
          : error;
      }
    },
    async refund(limitName, key) {
      await limiters[limitName].reward(key);
    },
  };
}
