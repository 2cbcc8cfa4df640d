import type { Coordinates } from "../../core/coordinates";
import { ArrayBuilder, readAt } from "./typed-arrays";

/** The edge may be travelled only from its source to its target. */
export const ONE_WAY_FLAG = 1;
/** The edge is searched only near the ends of a trip. */
export const MINOR_FLAG = 2;

/** Nodes and edges are indexes into these arrays. */
export interface Graph {
  nodeCount: number;
  nodeLats: Float32Array;
  nodeLngs: Float32Array;
  edgeSources: Int32Array;
  edgeTargets: Int32Array;
  edgeCosts: Float32Array;
  edgeFlags: Int32Array;
  /** The edges at node n are incidentEdges[incidenceOffsets[n] .. incidenceOffsets[n + 1]). */
  incidenceOffsets: Int32Array;
  incidentEdges: Int32Array;
}

export function getNodeCoordinates(graph: Graph, node: number): Coordinates {
  return { lat: readAt(graph.nodeLats, node), lng: readAt(graph.nodeLngs, node) };
}

export function getOppositeNode(graph: Graph, edge: number, node: number): number {
  const source = readAt(graph.edgeSources, edge);
  return source === node ? readAt(graph.edgeTargets, edge) : source;
}

export function hasFlag(graph: Graph, edge: number, flag: number): boolean {
  return (readAt(graph.edgeFlags, edge) & flag) !== 0;
}

export function canLeaveNode(graph: Graph, edge: number, node: number): boolean {
  return !hasFlag(graph, edge, ONE_WAY_FLAG) || readAt(graph.edgeSources, edge) === node;
}

/** Visits every edge at `node`, whatever its direction. */
export function visitEdges(
  graph: Graph,
  node: number,
  visit: (edge: number, neighbor: number) => void,
): void {
  const end = readAt(graph.incidenceOffsets, node + 1);
  for (let offset = readAt(graph.incidenceOffsets, node); offset < end; offset++) {
    const edge = readAt(graph.incidentEdges, offset);
    visit(edge, getOppositeNode(graph, edge, node));
  }
}

/** Groups the edges by node with a counting sort. */
function buildIncidence(
  nodeCount: number,
  edgeEnds: Int32Array[],
): Pick<Graph, "incidenceOffsets" | "incidentEdges"> {
  const offsets = new Int32Array(nodeCount + 1);
  for (const nodes of edgeEnds) {
    for (const node of nodes) offsets[node] = readAt(offsets, node) + 1;
  }
  for (let node = 1; node <= nodeCount; node++) {
    offsets[node] = readAt(offsets, node) + readAt(offsets, node - 1);
  }

  const incidentEdges = new Int32Array(readAt(offsets, nodeCount));
  for (const nodes of edgeEnds) {
    nodes.forEach((node, edge) => {
      const offset = readAt(offsets, node) - 1;
      offsets[node] = offset;
      incidentEdges[offset] = edge;
    });
  }
  return { incidenceOffsets: offsets, incidentEdges };
}

export class GraphBuilder {
  private readonly lats = new ArrayBuilder(Float32Array);
  private readonly lngs = new ArrayBuilder(Float32Array);
  private readonly sources = new ArrayBuilder(Int32Array);
  private readonly targets = new ArrayBuilder(Int32Array);
  private readonly costs = new ArrayBuilder(Float32Array);
  private readonly flags = new ArrayBuilder(Int32Array);

  /** Returns the index of the new node. */
  addNode({ lat, lng }: Coordinates): number {
    this.lats.push(lat);
    this.lngs.push(lng);
    return this.lats.length - 1;
  }

  addEdge(source: number, target: number, cost: number, flags = 0): void {
    this.sources.push(source);
    this.targets.push(target);
    this.costs.push(cost);
    this.flags.push(flags);
  }

  build(): Graph {
    const edgeSources = this.sources.build();
    const edgeTargets = this.targets.build();
    return {
      nodeCount: this.lats.length,
      nodeLats: this.lats.build(),
      nodeLngs: this.lngs.build(),
      edgeSources,
      edgeTargets,
      edgeCosts: this.costs.build(),
      edgeFlags: this.flags.build(),
      ...buildIncidence(this.lats.length, [edgeSources, edgeTargets]),
    };
  }
}
