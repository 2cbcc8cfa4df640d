import { calculateStraightLineKm, type Coordinates } from "../core/coordinates";
import { LOCAL_DETOUR_FACTOR } from "./estimate/connector-length";
import type { EstimateRouter } from "./estimate/estimate-router";
import { calculateLengthKm, simplifyLine } from "./geometry/polyline";
import { type RoadRoute, roundDistanceKm } from "./route-calculator";
import type { StreetRoute, StreetRouter } from "./streets/street-router";

/** About 10 KB of JSON. */
export const MAX_GEOMETRY_POINT_COUNT = 300;
/** With this share of its straight line off the imported roads, a trip is a pure estimate. */
const MAX_OFF_ROAD_SHARE = 0.5;

export interface Routers {
  estimate: EstimateRouter;
  /** Absent until roads are imported. */
  streets?: StreetRouter;
}

/** The estimate's weight grows from 0 to 1 as a trip leaves the imported roads, with no jump. */
function blendRoutes(
  routers: Routers,
  from: Coordinates,
  to: Coordinates,
  streetRoute?: StreetRoute,
): RoadRoute {
  if (!streetRoute) return { ...routers.estimate.findRoute(from, to), isEstimated: true };

  const { line, offRoadKm } = streetRoute;
  const streetKm = calculateLengthKm(line) + offRoadKm * LOCAL_DETOUR_FACTOR;
  const geometry = [from, ...line, to];
  if (offRoadKm === 0) return { distanceKm: streetKm, isEstimated: false, geometry };

  const estimate = routers.estimate.findRoute(from, to);
  const offRoadShare = offRoadKm / calculateStraightLineKm(from, to);
  const estimateWeight = Math.min(1, offRoadShare / MAX_OFF_ROAD_SHARE);
  return {
    distanceKm: estimate.distanceKm * estimateWeight + streetKm * (1 - estimateWeight),
    isEstimated: true,
    geometry: estimateWeight > 0.5 ? estimate.geometry : geometry,
  };
}

/** Rounds to 0.1 km, but never to less than the straight line. */
function roundRoadDistanceKm(distanceKm: number, from: Coordinates, to: Coordinates): number {
  return Math.max(
    roundDistanceKm(distanceKm),
    Math.ceil(calculateStraightLineKm(from, to) * 10) / 10,
  );
}

export function planRoute(routers: Routers, from: Coordinates, to: Coordinates): RoadRoute {
  const [streetRoute] = routers.streets?.findRoutes([from], to) ?? [];
  const { distanceKm, isEstimated, geometry } = blendRoutes(routers, from, to, streetRoute);
  return {
    distanceKm: roundRoadDistanceKm(distanceKm, from, to),
    isEstimated,
    geometry: simplifyLine(geometry, MAX_GEOMETRY_POINT_COUNT),
  };
}

export function planApproachDistancesKm(
  routers: Routers,
  origins: Coordinates[],
  destination: Coordinates,
): number[] {
  const streetRoutes = routers.streets?.findRoutes(origins, destination) ?? [];
  return origins.map((origin, index) => {
    const { distanceKm } = blendRoutes(routers, origin, destination, streetRoutes[index]);
    return roundRoadDistanceKm(distanceKm, origin, destination);
  });
}
