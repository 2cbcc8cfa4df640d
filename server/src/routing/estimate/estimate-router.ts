import type { Coordinates } from "../../core/coordinates";
import { getNodeCoordinates } from "../graph/graph";
import { type Link, PathFinder } from "../graph/path-finder";
import { estimateConnectorKm, LOCAL_DETOUR_FACTOR } from "./connector-length";
import type { EstimateNetwork } from "./estimate-network";

// Enough links that the farthest is almost never the best, so moving a pin changes no distance abruptly.
const SETTLEMENT_LINK_COUNT = 8;
const HIGHWAY_LINK_COUNT = 12;
/** A penalty, unlike a ban, has no jump where a line first touches water and leaves no island unreachable. */
const OPEN_WATER_PENALTY_FACTOR = 10;

interface EstimatedRoute {
  distanceKm: number;
  geometry: Coordinates[];
}

/** Estimates the road distance between any two positions from the bundled data. */
export class EstimateRouter {
  private readonly pathFinder: PathFinder;

  constructor(private readonly network: EstimateNetwork) {
    this.pathFinder = new PathFinder(network.graph);
  }

  findRoute(from: Coordinates, to: Coordinates): EstimatedRoute {
    const { graph } = this.network;
    const directCost = this.calculateLinkKm(from, to);
    const [path] = this.pathFinder.findPaths(
      [{ links: this.listLinks(from), directCost }],
      this.listLinks(to),
    );
    if (!path) return { distanceKm: directCost, geometry: [from, to] };

    const points = Array.from(path.nodes, (node) => getNodeCoordinates(graph, node));
    return { distanceKm: path.cost, geometry: [from, ...points, to] };
  }

  private calculateLinkKm(from: Coordinates, to: Coordinates): number {
    const waterKm = this.network.coastline.measureOpenWaterKm(from, to);
    return estimateConnectorKm(from, to, LOCAL_DETOUR_FACTOR) + waterKm * OPEN_WATER_PENALTY_FACTOR;
  }

  private listLinks(position: Coordinates): Link[] {
    const { settlementIndex, highwayIndex } = this.network;
    return [
      ...settlementIndex.listNearestPoints(position, SETTLEMENT_LINK_COUNT),
      ...highwayIndex.listNearestPoints(position, HIGHWAY_LINK_COUNT),
    ].map((vertex) => ({ node: vertex.node, cost: this.calculateLinkKm(position, vertex) }));
  }
}
