import { calculateStraightLineKm, type Coordinates } from "../../src/core/coordinates";
import { interpolatePoint, listSegments, type Segment } from "../../src/routing/geometry/polyline";
import { planRoute, type Routers } from "../../src/routing/route-planner";

const STEP_KM = 0.1;

/** Moves the drop-off along `track` in 100 m steps and returns the largest change of distance. */
export function findLargestStepKm(routers: Routers, from: Coordinates, track: Segment) {
  const stepCount = Math.ceil(calculateStraightLineKm(...track) / STEP_KM);
  const distancesKm = Array.from(
    { length: stepCount + 1 },
    (_, step) => planRoute(routers, from, interpolatePoint(track, step / stepCount)).distanceKm,
  );
  return Math.max(
    ...listSegments(distancesKm).map(([previous, next]) => Math.abs(next - previous)),
  );
}
