import { calculateStraightLineKm, type Coordinates } from "../../src/core/coordinates";

/** Returns the position at `fraction` (0 to 1) of the length of the line from `start` through `points`. */
export function interpolateRoute(
  start: Coordinates,
  points: Coordinates[],
  fraction: number,
): Coordinates {
  const segments = points.map((to, index) => {
    const from = points[index - 1] ?? start;
    return { from, to, lengthKm: calculateStraightLineKm(from, to) };
  });

  let remainingKm = fraction * segments.reduce((totalKm, { lengthKm }) => totalKm + lengthKm, 0);
  for (const { from, to, lengthKm } of segments) {
    if (remainingKm < lengthKm) {
      const ratio = remainingKm / lengthKm;
      return {
        lat: from.lat + (to.lat - from.lat) * ratio,
        lng: from.lng + (to.lng - from.lng) * ratio,
      };
    }
    remainingKm -= lengthKm;
  }
  return points.at(-1) ?? start;
}
