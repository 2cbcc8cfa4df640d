// A flat projection, in degrees, that ranks and bounds distances. Reported lengths never use it.
import type { Coordinates } from "../../core/coordinates";
import type { Segment } from "./polyline";

/** cos(22°): the length of a degree of longitude relative to one of latitude in the launch states. */
export const LONGITUDE_SCALE = 0.927;
export const KM_PER_DEGREE = 111.2;

type Box = [minX: number, minY: number, maxX: number, maxY: number];

export function calculatePlanarDistance(latDifference: number, lngDifference: number): number {
  return Math.sqrt(latDifference ** 2 + (lngDifference * LONGITUDE_SCALE) ** 2);
}

/** Returns the fraction of `segment` at which it is nearest to `position`. */
export function projectOntoSegment(position: Coordinates, [start, end]: Segment): number {
  const segmentX = (end.lng - start.lng) * LONGITUDE_SCALE;
  const segmentY = end.lat - start.lat;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  if (squaredLength === 0) return 0;

  const dotProduct =
    (position.lng - start.lng) * LONGITUDE_SCALE * segmentX + (position.lat - start.lat) * segmentY;
  return Math.min(1, Math.max(0, dotProduct / squaredLength));
}

export function calculateBox(points: Coordinates[]): Box {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west * LONGITUDE_SCALE, south, east * LONGITUDE_SCALE, north];
}
