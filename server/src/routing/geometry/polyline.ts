import simplify from "simplify-js";
import { calculateStraightLineKm, type Coordinates } from "../../core/coordinates";

const MIN_TOLERANCE_DEGREES = 0.00002;

export type Segment = [start: Coordinates, end: Coordinates];

/** A GeoJSON position. */
export type Position = [lng: number, lat: number];

export function convertPositions(positions: Position[]): Coordinates[] {
  return positions.map(([lng, lat]) => ({ lat, lng }));
}

export function listSegments<Vertex>(line: Vertex[]): [start: Vertex, end: Vertex][] {
  const segments: [Vertex, Vertex][] = [];
  let start: Vertex | undefined;
  for (const end of line) {
    if (start !== undefined) segments.push([start, end]);
    start = end;
  }
  return segments;
}

export function calculateLengthKm(line: Coordinates[]): number {
  return listSegments(line).reduce((sum, segment) => sum + calculateStraightLineKm(...segment), 0);
}

export function interpolatePoint([start, end]: Segment, fraction: number): Coordinates {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/**
 * Returns the part of `line` between two offsets, reversed if `fromOffset` is the greater.
 * An offset counts segments: 1.5 is the middle of the second one.
 */
export function sliceLine(
  line: Coordinates[],
  fromOffset: number,
  toOffset: number,
): Coordinates[] {
  if (fromOffset > toOffset) return sliceLine(line, toOffset, fromOffset).reverse();

  return listSegments(line).flatMap((segment, index) => {
    const startFraction = Math.max(0, fromOffset - index);
    const endFraction = Math.min(1, toOffset - index);
    if (startFraction > endFraction) return [];
    return [interpolatePoint(segment, startFraction), interpolatePoint(segment, endFraction)];
  });
}

/** Keeps the shape of `line` in at most `maxPointCount` points, rounded to about a metre. */
export function simplifyLine(line: Coordinates[], maxPointCount: number): Coordinates[] {
  let points = line.map(({ lat, lng }) => ({ x: lng, y: lat }));
  let tolerance = MIN_TOLERANCE_DEGREES;
  do {
    points = simplify(points, tolerance);
    tolerance *= 2;
  } while (points.length > maxPointCount);
  return points.map(({ x, y }) => ({ lat: Number(y.toFixed(5)), lng: Number(x.toFixed(5)) }));
}
