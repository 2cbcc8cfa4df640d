import type { Coordinates } from "../../core/coordinates";
import { readAt } from "../../routing/graph/typed-arrays";

/** OpenStreetMap stores coordinates as integers of this resolution. */
const UNITS_PER_DEGREE = 1e7;
const MISSING = 2 ** 31 - 1;

/** Returns the first index of `value` in the ascending array `values`. */
function findFirstIndex(values: Float64Array, value: number): number | undefined {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (readAt(values, middle) < value) low = middle + 1;
    else high = middle;
  }
  return values[low] === value ? low : undefined;
}

/** The coordinates of the nodes that imported ways use: more than the 16 million that a Map holds. */
export class NodeStore {
  private readonly ids: Float64Array;
  private readonly junctionIds: Float64Array;
  private readonly lats: Int32Array;
  private readonly lngs: Int32Array;

  /** `roadNodeIds` has one entry for each use of a node by a road. */
  constructor(roadNodeIds: Float64Array, otherNodeIds: Float64Array) {
    this.junctionIds = roadNodeIds.sort().filter((id, index) => id === roadNodeIds[index + 1]);
    this.ids = new Float64Array(roadNodeIds.length + otherNodeIds.length);
    this.ids.set(roadNodeIds);
    this.ids.set(otherNodeIds, roadNodeIds.length);
    this.ids.sort();
    this.lats = new Int32Array(this.ids.length).fill(MISSING);
    this.lngs = new Int32Array(this.ids.length);
  }

  /** Ignores a node that no imported way uses. */
  setCoordinates(id: number, { lat, lng }: Coordinates): void {
    const index = findFirstIndex(this.ids, id);
    if (index === undefined) return;
    this.lats[index] = Math.round(lat * UNITS_PER_DEGREE);
    this.lngs[index] = Math.round(lng * UNITS_PER_DEGREE);
  }

  findCoordinates(id: number): Coordinates | undefined {
    const index = findFirstIndex(this.ids, id);
    if (index === undefined || this.lats[index] === MISSING) return undefined;
    return {
      lat: readAt(this.lats, index) / UNITS_PER_DEGREE,
      lng: readAt(this.lngs, index) / UNITS_PER_DEGREE,
    };
  }

  isJunction(id: number): boolean {
    return findFirstIndex(this.junctionIds, id) !== undefined;
  }
}
