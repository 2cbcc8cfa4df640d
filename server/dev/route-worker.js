// A worker thread inherits no TypeScript loader from tsx or Vitest, so this module registers one.
import { register } from "tsx/esm/api";

register();

export const { getImportId, calculateRoute, calculateApproachDistancesKm } =
  await import("../src/routing/route-worker.ts");
