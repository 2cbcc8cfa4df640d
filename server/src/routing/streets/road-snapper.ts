import { calculateStraightLineKm, type Coordinates } from "../../core/coordinates";
import { calculateLengthKm, sliceLine } from "../geometry/polyline";
import { findStrongComponents } from "../graph/components";
import { isOneWay } from "../graph/graph";
import type { Link } from "../graph/path-finder";
import { readAt } from "../graph/typed-arrays";
import type { StreetNetwork } from "./street-network";

/** A smaller component, unless it is the largest, is a mapping error or lies behind a gate. */
const MIN_COMPONENT_NODE_COUNT = 1000;
const NO_COMPONENT = -1;
/** A position this near a junction counts as on it, so it needs no lap of a one-way block. */
const WRONG_WAY_TOLERANCE_KM = 0.005;

/** The point of a connected road that is nearest to a position. */
export interface Snap {
  edge: number;
  /** See sliceLine. */
  offset: number;
  /** Two snaps have a route between them if they are in the same component. */
  component: number;
  distanceKm: number;
}

/** Travel along a part of one edge. */
export interface Leg {
  cost: number;
  line: Coordinates[];
}

export class RoadSnapper {
  private readonly componentByNode: Int32Array;

  constructor(private readonly network: StreetNetwork) {
    const { roots, sizes } = findStrongComponents(network.graph);
    const largestSize = sizes.reduce((largest, size) => Math.max(largest, size));
    const minSize = Math.min(MIN_COMPONENT_NODE_COUNT, largestSize);
    this.componentByNode = roots.map((root) =>
      readAt(sizes, root) >= minSize ? root : NO_COMPONENT,
    );
  }

  snapPosition(position: Coordinates): Snap | undefined {
    const isConnected = (edge: number): boolean => this.getComponent(edge) !== NO_COMPONENT;
    const nearest = this.network.lines.findNearestPoint(position, isConnected);
    if (!nearest) return undefined;

    return {
      edge: nearest.lineId,
      offset: nearest.offset,
      component: this.getComponent(nearest.lineId),
      distanceKm: calculateStraightLineKm(position, nearest.point),
    };
  }

  /** Returns the legal legs between `snap` and the two ends of its edge, cheapest first. */
  listLinks({ edge, offset }: Snap, direction: "departure" | "arrival"): (Link & Leg)[] {
    const { graph, lines } = this.network;
    const ends = [
      { node: readAt(graph.edgeSources, edge), endOffset: 0 },
      { node: readAt(graph.edgeTargets, edge), endOffset: lines.getLine(edge).length - 1 },
    ];
    return ends
      .flatMap(({ node, endOffset }) => {
        const leg =
          direction === "departure"
            ? this.findLeg(edge, offset, endOffset)
            : this.findLeg(edge, endOffset, offset);
        return leg ? { node, ...leg } : [];
      })
      .sort((first, second) => first.cost - second.cost);
  }

  /** Returns undefined for travel against a one-way road. */
  findLeg(edge: number, fromOffset: number, toOffset: number): Leg | undefined {
    const { graph, lines } = this.network;
    const edgeLine = lines.getLine(edge);
    const line = sliceLine(edgeLine, fromOffset, toOffset);
    const lengthKm = calculateLengthKm(line);
    const isWrongWay = fromOffset > toOffset && isOneWay(graph, edge);
    if (isWrongWay && lengthKm > WRONG_WAY_TOLERANCE_KM) return undefined;

    const edgeFraction = lengthKm === 0 ? 0 : lengthKm / calculateLengthKm(edgeLine);
    return { cost: edgeFraction * readAt(graph.edgeCosts, edge), line };
  }

  private getComponent(edge: number): number {
    const { edgeSources, edgeTargets } = this.network.graph;
    const sourceComponent = readAt(this.componentByNode, readAt(edgeSources, edge));
    const targetComponent = readAt(this.componentByNode, readAt(edgeTargets, edge));
    return sourceComponent === targetComponent ? sourceComponent : NO_COMPONENT;
  }
}
