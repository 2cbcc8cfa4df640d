import { calculateStraightLineKm, type Coordinates } from "../../core/coordinates";
import { type LineIndex, LineIndexBuilder } from "../geometry/line-index";
import { listSegments, type Segment } from "../geometry/polyline";

/** Twice the signed area of the triangle: its sign tells on which side of `segment` `point` lies. */
function calculateSide([start, end]: Segment, point: Coordinates): number {
  return (
    (end.lng - start.lng) * (point.lat - start.lat) -
    (end.lat - start.lat) * (point.lng - start.lng)
  );
}

/** Returns the fraction of `segment` at which `other` crosses it. */
function findCrossing(segment: Segment, other: Segment): number | undefined {
  if (calculateSide(segment, other[0]) > 0 === calculateSide(segment, other[1]) > 0)
    return undefined;

  const startSide = calculateSide(other, segment[0]);
  const endSide = calculateSide(other, segment[1]);
  return startSide > 0 === endSide > 0 ? undefined : startSide / (startSide - endSide);
}

/** Tells how much open water lies between two positions. */
export class Coastline {
  private readonly index: LineIndex;

  /** `rings` are the closed outlines of land areas that do not overlap. */
  constructor(rings: Coordinates[][]) {
    const builder = new LineIndexBuilder();
    for (const segment of rings.flatMap(listSegments)) builder.addLine(segment);
    this.index = builder.build();
  }

  /** An end may stand on an island that the outline omits, so its own way to land is not counted. */
  measureOpenWaterKm(from: Coordinates, to: Coordinates): number {
    const crossings = this.listCrossings([from, to]).sort((first, second) => first - second);
    let isOverWater = !this.isOnLand(from);
    let waterFraction = 0;
    for (const [start, end] of listSegments([0, ...crossings, 1])) {
      if (isOverWater) waterFraction += end - start;
      isOverWater = !isOverWater;
    }
    if (waterFraction === 0) return 0;

    const waterKm = waterFraction * calculateStraightLineKm(from, to);
    return Math.max(0, waterKm - this.measureOffshoreKm(from) - this.measureOffshoreKm(to));
  }

  private measureOffshoreKm(position: Coordinates): number {
    const shore = this.isOnLand(position) ? undefined : this.index.findNearestPoint(position);
    return shore ? calculateStraightLineKm(position, shore.point) : 0;
  }

  /** A ray from a position on land crosses the outline an odd number of times. */
  private isOnLand(position: Coordinates): boolean {
    return this.listCrossings([position, { lat: position.lat, lng: 180 }]).length % 2 === 1;
  }

  private listCrossings(segment: Segment): number[] {
    return this.index
      .listLinesNear(segment)
      .flatMap(listSegments)
      .flatMap((coastSegment) => findCrossing(segment, coastSegment) ?? []);
  }
}
