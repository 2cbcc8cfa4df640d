import Flatbush from "flatbush";
import type { Coordinates } from "../../core/coordinates";
import { ArrayBuilder, readAt } from "../graph/typed-arrays";
import {
  calculateBox,
  calculatePlanarDistance,
  LONGITUDE_SCALE,
  projectOntoSegment,
} from "./plane";
import { interpolatePoint, listSegments, type Segment } from "./polyline";

/** The point of an indexed line that is nearest to a position. */
export interface Projection {
  lineId: number;
  /** See sliceLine. */
  offset: number;
  point: Coordinates;
  distanceDegrees: number;
}

/** Compact storage and an R-tree for one or more polylines, identified by order of insertion. */
export class LineIndex {
  private readonly tree: Flatbush;

  constructor(
    private readonly lats: Float32Array,
    private readonly lngs: Float32Array,
    /** The points of line n are at pointOffsets[n] .. pointOffsets[n + 1]. */
    private readonly pointOffsets: Int32Array,
  ) {
    this.tree = new Flatbush(pointOffsets.length - 1, undefined, Float32Array);
    for (let lineId = 0; lineId < this.tree.numItems; lineId++) {
      this.tree.add(...calculateBox(this.getLine(lineId)));
    }
    this.tree.finish();
  }

  getLine(lineId: number): Coordinates[] {
    const line = [];
    const end = readAt(this.pointOffsets, lineId + 1);
    for (let index = readAt(this.pointOffsets, lineId); index < end; index++) {
      line.push({ lat: readAt(this.lats, index), lng: readAt(this.lngs, index) });
    }
    return line;
  }

  /** Returns the lines whose bounding box overlaps that of `segment`. */
  listLinesNear(segment: Segment): Coordinates[][] {
    return this.tree.search(...calculateBox(segment)).map((lineId) => this.getLine(lineId));
  }

  findNearestPoint(
    position: Coordinates,
    isEligible?: (lineId: number) => boolean,
  ): Projection | undefined {
    const [x, y] = [position.lng * LONGITUDE_SCALE, position.lat];
    // The nearest box need not hold the nearest line, but its line limits the search radius.
    const first = this.projectOntoLines(
      position,
      this.tree.neighbors(x, y, 1, Infinity, isEligible),
    );
    if (!first) return undefined;

    const lineIds = this.tree.neighbors(x, y, Infinity, first.distanceDegrees, isEligible);
    return this.projectOntoLines(position, [first.lineId, ...lineIds]);
  }

  private projectOntoLines(position: Coordinates, lineIds: number[]): Projection | undefined {
    let nearest: Projection | undefined;
    for (const lineId of lineIds) {
      for (const [index, segment] of listSegments(this.getLine(lineId)).entries()) {
        const fraction = projectOntoSegment(position, segment);
        const point = interpolatePoint(segment, fraction);
        const distanceDegrees = calculatePlanarDistance(
          point.lat - position.lat,
          point.lng - position.lng,
        );
        if (!nearest || distanceDegrees < nearest.distanceDegrees) {
          nearest = { lineId, offset: index + fraction, point, distanceDegrees };
        }
      }
    }
    return nearest;
  }
}

export class LineIndexBuilder {
  private readonly lats = new ArrayBuilder(Float32Array);
  private readonly lngs = new ArrayBuilder(Float32Array);
  private readonly pointOffsets = new ArrayBuilder(Int32Array);

  constructor() {
    this.pointOffsets.push(0);
  }

  addLine(line: Coordinates[]): void {
    for (const { lat, lng } of line) {
      this.lats.push(lat);
      this.lngs.push(lng);
    }
    this.pointOffsets.push(this.lats.length);
  }

  build(): LineIndex {
    return new LineIndex(this.lats.build(), this.lngs.build(), this.pointOffsets.build());
  }
}
