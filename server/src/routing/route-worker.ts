// The entry point of the routing thread. Piscina calls the exported functions by name.
import { Piscina } from "piscina";
import { z } from "zod";
import type { Coordinates } from "../core/coordinates";
import { createDatabase, createPool } from "../core/database/client";
import { createLogger, serializeError } from "../core/logger";
import { findLatestImportId, loadEstimateRouter, loadStreetRouter } from "./load-routers";
import { planApproachDistancesKm, planRoute, type Routers } from "./route-planner";
import type { RoadRoute } from "./route-calculator";

async function loadRouters(databaseUrl: string): Promise<Routers & { importId: number | null }> {
  const pool = createPool({ connectionString: databaseUrl }, createLogger("warn"));
  const database = createDatabase(pool);
  try {
    // The id is read first, so an import that commits during the load causes one more load.
    return {
      importId: await findLatestImportId(database),
      estimate: await loadEstimateRouter(database),
      streets: await loadStreetRouter(database),
    };
  } catch (error) {
    // An error loses its class on the way to the main thread, so it is serialized here.
    throw new Error(`Cannot load the road graph: ${serializeError(error).message}`);
  } finally {
    await pool.end();
  }
}

const { databaseUrl } = z.object({ databaseUrl: z.string() }).parse(Piscina.workerData);
const routers = await loadRouters(databaseUrl);

export function getImportId(): number | null {
  return routers.importId;
}

export function calculateRoute(task: { from: Coordinates; to: Coordinates }): RoadRoute {
  return planRoute(routers, task.from, task.to);
}

export function calculateApproachDistancesKm(task: {
  origins: Coordinates[];
  destination: Coordinates;
}): number[] {
  return planApproachDistancesKm(routers, task.origins, task.destination);
}
