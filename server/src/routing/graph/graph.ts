import type { Coordinates } from "../../core/coordinates";
import { readAt } from "./typed-arrays";

// Bit flags of an arc: travel is legal to the neighbour, from the neighbour, and for through traffic.
export const OUTGOING = 1;
export const INCOMING = 2;
export const MAJOR = 4;

/** An arc is an edge as seen from one of its two nodes. */
export interface Arcs {
  /** The arcs of node n have the indexes from arcOffsets[n] up to arcOffsets[n + 1]. */
  arcOffsets: Int32Array;
  arcNeighbors: Int32Array;
  arcEdges: Int32Array;
  arcFlags: Uint8Array;
}

/** Nodes and edges are indexes into these arrays. */
export interface Graph extends Arcs {
  nodeCount: number;
  nodeLats: Float32Array;
  nodeLngs: Float32Array;
  edgeSources: Int32Array;
  edgeTargets: Int32Array;
  edgeCosts: Float32Array;
  /** The flags of the arc at the edge's source. */
  edgeFlags: Uint8Array;
}

export function getNodeCoordinates(graph: Graph, node: number): Coordinates {
  return { lat: readAt(graph.nodeLats, node), lng: readAt(graph.nodeLngs, node) };
}

export function getOppositeNode(graph: Graph, edge: number, node: number): number {
  const source = readAt(graph.edgeSources, edge);
  return source === node ? readAt(graph.edgeTargets, edge) : source;
}

export function isOneWay(graph: Graph, edge: number): boolean {
  return (readAt(graph.edgeFlags, edge) & INCOMING) === 0;
}

/** Visits the neighbours of `node` whose arc has any of `flags`. */
export function visitNeighbors(
  graph: Graph,
  node: number,
  flags: number,
  visit: (neighbor: number) => void,
): void {
  const end = readAt(graph.arcOffsets, node + 1);
  for (let arc = readAt(graph.arcOffsets, node); arc < end; arc++) {
    if (readAt(graph.arcFlags, arc) & flags) visit(readAt(graph.arcNeighbors, arc));
  }
}
