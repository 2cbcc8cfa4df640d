import type { Coordinates } from "../../core/coordinates";
import type { RoadRow } from "../../geodata/tables";
import { type LineIndex, LineIndexBuilder } from "../geometry/line-index";
import { calculateLengthKm } from "../geometry/polyline";
import type { Graph } from "../graph/graph";
import { GraphBuilder } from "../graph/graph-builder";

export interface Road extends Omit<RoadRow, "name" | "reference" | "line"> {
  line: Coordinates[];
}

/** The cost of an edge is its travel time in hours. Its geometry is the line with the same index. */
export interface StreetNetwork {
  graph: Graph;
  lines: LineIndex;
}

/** A cost must come from the stored coordinates, or a very short edge weakens the A* heuristic. */
function roundToFloat32({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.fround(lat), lng: Math.fround(lng) };
}

export class StreetNetworkBuilder {
  private readonly graphBuilder = new GraphBuilder();
  private readonly linesBuilder = new LineIndexBuilder();
  private readonly nodeByOsmId = new Map<number, number>();

  addRoad(road: Road): void {
    const line = road.line.map(roundToFloat32);
    const [start, end] = [line.at(0), line.at(-1)];
    if (!start || !end) throw new Error(`Road from node ${road.sourceNodeId} has an empty line`);

    this.linesBuilder.addLine(line);
    this.graphBuilder.addEdge(
      this.resolveNode(road.sourceNodeId, start),
      this.resolveNode(road.targetNodeId, end),
      calculateLengthKm(line) / road.speedKmh,
      { isOneWay: road.isOneWay, isMinor: road.level === "minor" },
    );
  }

  /** Returns undefined when no road was added. */
  build(): StreetNetwork | undefined {
    if (this.nodeByOsmId.size === 0) return undefined;
    return { graph: this.graphBuilder.build(), lines: this.linesBuilder.build() };
  }

  private resolveNode(osmId: number, coordinates: Coordinates): number {
    const node = this.nodeByOsmId.get(osmId) ?? this.graphBuilder.addNode(coordinates);
    this.nodeByOsmId.set(osmId, node);
    return node;
  }
}
