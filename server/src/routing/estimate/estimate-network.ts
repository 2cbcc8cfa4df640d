import Delaunator from "delaunator";
import { calculateStraightLineKm, type Coordinates } from "../../core/coordinates";
import { PointIndex } from "../geometry/point-index";
import { listSegments } from "../geometry/polyline";
import type { Graph } from "../graph/graph";
import { GraphBuilder } from "../graph/graph-builder";
import { Coastline } from "./coastline";
import { estimateConnectorKm } from "./connector-length";

// Both factors are fitted; docs/geographic-data.md describes how.
const HIGHWAY_DETOUR_FACTOR = 1.05;
const SETTLEMENT_DETOUR_FACTOR = 1.25;
/** Highways that pass within this distance of each other are taken to meet. */
const JUNCTION_RADIUS_KM = 2;

interface BundledGeography {
  /** City seats and districts. */
  settlements: Coordinates[];
  highways: Coordinates[][];
  landRings: Coordinates[][];
}

interface Vertex extends Coordinates {
  node: number;
}

/** Highways plus connectors. The cost of an edge is its estimated road length in km. */
export interface EstimateNetwork {
  graph: Graph;
  coastline: Coastline;
  settlementIndex: PointIndex<Vertex>;
  highwayIndex: PointIndex<Vertex>;
}

/** Returns each pair of neighbours in the Delaunay triangulation once, except along its hull. */
function listNeighborPairs(vertices: Vertex[]): [Vertex, Vertex][] {
  const { triangles, halfedges } = Delaunator.from(
    vertices,
    ({ lng }) => lng,
    ({ lat }) => lat,
  );
  const starts = Array.from(triangles, (index) => vertices[index]);
  return Array.from(halfedges).flatMap((opposite, halfedge) => {
    const [start, end] = [starts[halfedge], starts[opposite]];
    return start && end && halfedge < opposite ? [[start, end]] : [];
  });
}

export function buildEstimateNetwork(geography: BundledGeography): EstimateNetwork {
  const builder = new GraphBuilder();
  const addVertex = (point: Coordinates): Vertex => ({ ...point, node: builder.addNode(point) });
  const addHighwayEdge = (from: Vertex, to: Vertex): void =>
    builder.addEdge(from.node, to.node, calculateStraightLineKm(from, to) * HIGHWAY_DETOUR_FACTOR);

  const highways = geography.highways.map((line) => line.map(addVertex));
  const highwayIndex = new PointIndex(highways.flat());
  for (const [from, to] of highways.flatMap(listSegments)) addHighwayEdge(from, to);
  for (const vertex of highways.flat()) {
    for (const other of highwayIndex.listNearestPoints(vertex, Infinity, JUNCTION_RADIUS_KM)) {
      if (other.node > vertex.node) addHighwayEdge(vertex, other);
    }
  }

  const coastline = new Coastline(geography.landRings);
  const settlements = geography.settlements.map(addVertex);
  const connectors = listNeighborPairs(settlements);
  for (const settlement of settlements) {
    for (const ramp of highwayIndex.listNearestPoints(settlement, 1)) {
      connectors.push([settlement, ramp]);
    }
  }
  for (const [from, to] of connectors) {
    if (coastline.measureOpenWaterKm(coastline.locateShore(from), to) > 0) continue;
    builder.addEdge(from.node, to.node, estimateConnectorKm(from, to, SETTLEMENT_DETOUR_FACTOR));
  }

  return {
    graph: builder.build(),
    coastline,
    settlementIndex: new PointIndex(settlements),
    highwayIndex,
  };
}
