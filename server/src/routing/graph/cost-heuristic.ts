import { calculatePlanarDistance } from "../geometry/plane";
import type { Graph } from "./graph";
import { readAt } from "./typed-arrays";

/** The lowest cost at which any edge covers one degree of planar distance. */
export function calculateMinCostPerDegree(graph: Graph): number {
  const { nodeLats, nodeLngs } = graph;
  let minCost = Number.MAX_VALUE;
  graph.edgeCosts.forEach((cost, edge) => {
    const source = readAt(graph.edgeSources, edge);
    const target = readAt(graph.edgeTargets, edge);
    const distance = calculatePlanarDistance(
      readAt(nodeLats, source) - readAt(nodeLats, target),
      readAt(nodeLngs, source) - readAt(nodeLngs, target),
    );
    if (distance > 0) minCost = Math.min(minCost, cost / distance);
  });
  return minCost;
}

/** Returns the A* heuristic: a lower bound of the cost from a node to the box around `goalNodes`. */
export function createCostHeuristic(
  { nodeLats, nodeLngs }: Graph,
  goalNodes: number[],
  minCostPerDegree: number,
): (node: number) => number {
  const lats = goalNodes.map((node) => readAt(nodeLats, node));
  const lngs = goalNodes.map((node) => readAt(nodeLngs, node));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];

  return (node) => {
    const lat = readAt(nodeLats, node);
    const lng = readAt(nodeLngs, node);
    const latDifference = Math.max(0, south - lat, lat - north);
    const lngDifference = Math.max(0, west - lng, lng - east);
    return minCostPerDegree * calculatePlanarDistance(latDifference, lngDifference);
  };
}
