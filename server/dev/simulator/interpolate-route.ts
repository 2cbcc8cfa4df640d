import { calculateStraightLineKm, type Coordinates } from "../../src/core/coordinates";
import {
  calculateLengthKm,
  interpolatePoint,
  listSegments,
} from "../../src/routing/geometry/polyline";

/** Returns the position at `fraction` (0 to 1) of the length of the line from `start` through `points`. */
export function interpolateRoute(
  start: Coordinates,
  points: Coordinates[],
  fraction: number,
): Coordinates {
  const line = [start, ...points];
  let remainingKm = fraction * calculateLengthKm(line);
  for (const segment of listSegments(line)) {
    const lengthKm = calculateStraightLineKm(...segment);
    if (remainingKm < lengthKm) return interpolatePoint(segment, remainingKm / lengthKm);
    remainingKm -= lengthKm;
  }
  return points.at(-1) ?? start;
}
