import Flatbush from "flatbush";
import type { Coordinates } from "../../core/coordinates";
import { KM_PER_DEGREE, LONGITUDE_SCALE } from "./plane";

/** An R-tree of one or more points. */
export class PointIndex<Point extends Coordinates> {
  private readonly tree: Flatbush;

  constructor(private readonly points: Point[]) {
    this.tree = new Flatbush(points.length);
    for (const { lat, lng } of points) this.tree.add(lng * LONGITUDE_SCALE, lat);
    this.tree.finish();
  }

  listNearestPoints({ lat, lng }: Coordinates, maxCount: number, radiusKm = Infinity): Point[] {
    return this.tree
      .neighbors(lng * LONGITUDE_SCALE, lat, maxCount, radiusKm / KM_PER_DEGREE)
      .map((index) => this.points[index])
      .filter((point) => point !== undefined);
  }
}
