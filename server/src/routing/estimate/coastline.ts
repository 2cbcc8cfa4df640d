import { calculateStraightLineKm, type Coordinates } from "../../core/coordinates";
import { type LineIndex, LineIndexBuilder } from "../geometry/line-index";
import { listSegments, type Segment } from "../geometry/polyline";

interface ShorePosition extends Coordinates {
  isOffshore: boolean;
  shoreDistanceKm: number;
}

function getOffshoreKm({ isOffshore, shoreDistanceKm }: ShorePosition): number {
  return isOffshore ? shoreDistanceKm : 0;
}

/** Twice the signed area of the triangle: its sign tells on which side of `segment` `point` lies. */
function calculateSide([start, end]: Segment, point: Coordinates): number {
  return (
    (end.lng - start.lng) * (point.lat - start.lat) -
    (end.lat - start.lat) * (point.lng - start.lng)
  );
}

/** Returns the fraction of `segment` at which `other` crosses it. */
function findCrossing(segment: Segment, other: Segment): number | undefined {
  const [isStartOnLeft, isEndOnLeft] = other.map((point) => calculateSide(segment, point) > 0);
  if (isStartOnLeft === isEndOnLeft) return undefined;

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

  locateShore(position: Coordinates): ShorePosition {
    const shore = this.index.findNearestPoint(position)?.point ?? position;
    // A ray from a position on land crosses the outline an odd number of times.
    const crossingCount = this.listCrossings([position, { lat: position.lat, lng: 180 }]).length;
    return {
      ...position,
      isOffshore: crossingCount % 2 === 0,
      shoreDistanceKm: calculateStraightLineKm(position, shore),
    };
  }

  /** An end may stand on an island that the outline omits, so its own way to land is not counted. */
  measureOpenWaterKm(from: ShorePosition, to: Coordinates): number {
    const straightLineKm = calculateStraightLineKm(from, to);
    if (straightLineKm < from.shoreDistanceKm) return 0;

    const crossings = this.listCrossings([from, to]).sort((first, second) => first - second);
    let isOverWater = from.isOffshore;
    let waterFraction = 0;
    for (const [start, end] of listSegments([0, ...crossings, 1])) {
      if (isOverWater) waterFraction += end - start;
      isOverWater = !isOverWater;
    }
    if (waterFraction === 0) return 0;

    const offshoreKm = getOffshoreKm(from) + getOffshoreKm(this.locateShore(to));
    return Math.max(0, waterFraction * straightLineKm - offshoreKm);
  }

  private listCrossings(segment: Segment): number[] {
    return this.index
      .listLinesNear(segment)
      .map(([start, end]) => start && end && findCrossing(segment, [start, end]))
      .filter((fraction) => fraction !== undefined);
  }
}
