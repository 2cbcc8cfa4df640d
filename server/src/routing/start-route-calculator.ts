import { LRUCache } from "lru-cache";
import type pg from "pg";
import type { Logger } from "pino";
import { Piscina } from "piscina";
import { createDatabase } from "../core/database/client";
import { findLatestImportId } from "./load-routers";
import type { RoadRoute, RouteCalculator } from "./route-calculator";

export const IMPORT_POLL_INTERVAL_MS = 10_000;
/** A route allocates little, and the default of 48 MB only adds to the memory of the process. */
const YOUNG_GENERATION_SIZE_MB = 8;

/** A ping, both parties' polls and the share page all ask for the same route within seconds. */
const ROUTE_CACHE_LIMITS = { max: 1000, ttl: 60_000 };

export interface RouteCalculatorOptions {
  pool: pg.Pool;
  /** The worker thread opens its own connection to load the road graph. */
  databaseUrl: string;
  logger: Logger;
  /** The module route-worker.ts in a form that Node can import. */
  workerUrl: URL;
}

export interface RunningRouteCalculator extends RouteCalculator {
  stop(): Promise<void>;
}

function getImportId(worker: Piscina): Promise<number | null> {
  return worker.run(null, { name: "getImportId" });
}

/** Resolves once the thread has loaded the road graph. */
async function startWorker({
  workerUrl,
  databaseUrl,
  logger,
}: RouteCalculatorOptions): Promise<Piscina> {
  const worker = new Piscina({
    filename: workerUrl.href,
    workerData: { databaseUrl },
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });
  worker.on("error", (error) => logger.error({ error }, "Route worker failed"));
  try {
    await getImportId(worker);
    return worker;
  } catch (error) {
    await worker.destroy();
    throw error;
  }
}

/**
 * Calculates routes in a worker thread. After an import, a second thread loads the new roads while
 * the first keeps answering, and then replaces it.
 */
export async function startRouteCalculator(
  options: RouteCalculatorOptions,
): Promise<RunningRouteCalculator> {
  const { pool, logger } = options;
  const database = createDatabase(pool);
  let worker = await startWorker(options);
  const routeCache = new LRUCache<string, RoadRoute>(ROUTE_CACHE_LIMITS);
  let pendingReload: Promise<void> | undefined;

  async function reloadIfOutdated(): Promise<void> {
    const importId = await findLatestImportId(database);
    // A thread that fails to answer is replaced like an outdated one.
    const loadedImportId = await getImportId(worker).catch(() => undefined);
    if (loadedImportId === importId) return;

    const outdatedWorker = worker;
    worker = await startWorker(options);
    await outdatedWorker.close();
    routeCache.clear();
    logger.info({ importId }, "Road graph reloaded");
  }

  const pollTimer = setInterval(() => {
    pendingReload ??= reloadIfOutdated()
      .catch((error) => logger.warn({ error }, "Road graph reload failed"))
      .finally(() => (pendingReload = undefined));
  }, IMPORT_POLL_INTERVAL_MS);

  return {
    async calculateRoute(from, to) {
      const key = [from.lat, from.lng, to.lat, to.lng].join();
      const route =
        routeCache.get(key) ?? (await worker.run({ from, to }, { name: "calculateRoute" }));
      routeCache.set(key, route);
      return route;
    },
    calculateApproachDistancesKm: (origins, destination) =>
      worker.run({ origins, destination }, { name: "calculateApproachDistancesKm" }),
    async stop() {
      clearInterval(pollTimer);
      await pendingReload;
      await worker.close();
    },
  };
}
