import { calculateStraightLineKm, type Coordinates } from "../../core/coordinates";
import { getNodeCoordinates } from "../graph/graph";
import { type Link, PathFinder } from "../graph/path-finder";
import { estimateConnectorKm, estimateLinkKm, LOCAL_DETOUR_FACTOR } from "./connector-length";
import type { EstimateNetwork } from "./estimate-network";

/** A link this much longer than the one to the nearest settlement is never the best way in or out. */
const LINK_RADIUS_KM = 45;
/** Unlike a ban, a penalty has no jump where a line first touches water, and isolates no island. */
const OPEN_WATER_PENALTY_FACTOR = 10;

interface EstimatedRoute {
  distanceKm: number;
  geometry: Coordinates[];
}

/**
 * Estimates the road distance between any two positions from the bundled data. It is the minimum of
 * lengths that each vary continuously with the two ends, so moving a pin never makes it jump.
 */
export class EstimateRouter {
  private readonly pathFinder: PathFinder;

  constructor(private readonly network: EstimateNetwork) {
    this.pathFinder = new PathFinder(network.graph);
  }

  findRoute(from: Coordinates, to: Coordinates): EstimatedRoute {
    const { graph, coastline } = this.network;
    const directCost =
      estimateConnectorKm(from, to, LOCAL_DETOUR_FACTOR) +
      coastline.measureOpenWaterKm(coastline.locateShore(from), to) * OPEN_WATER_PENALTY_FACTOR;
    const [path] = this.pathFinder.findPaths(
      [{ links: this.listLinks(from, to, directCost), directCost }],
      this.listLinks(to, from, directCost),
    );
    if (!path) return { distanceKm: directCost, geometry: [from, to] };

    const points = path.nodes.map((node) => getNodeCoordinates(graph, node));
    return { distanceKm: path.cost, geometry: [from, ...points, to] };
  }

  /** Links `position` to the nodes around it through which a trip to `otherEnd` could beat `maxKm`. */
  private listLinks(position: Coordinates, otherEnd: Coordinates, maxKm: number): Link[] {
    const { settlementIndex, highwayIndex, coastline } = this.network;
    const [settlement = position] = settlementIndex.listNearestPoints(position, 1);
    const radiusKm = Math.min(
      maxKm,
      calculateStraightLineKm(position, settlement) + LINK_RADIUS_KM,
    );
    const start = coastline.locateShore(position);

    const links: Link[] = [];
    for (const index of [settlementIndex, highwayIndex]) {
      for (const vertex of index.listNearestPoints(position, Infinity, radiusKm)) {
        const roadKm = estimateLinkKm(position, vertex);
        if (roadKm + calculateStraightLineKm(vertex, otherEnd) >= maxKm) continue;

        const waterKm = coastline.measureOpenWaterKm(start, vertex);
        links.push({ node: vertex.node, cost: roadKm + waterKm * OPEN_WATER_PENALTY_FACTOR });
      }
    }
    return links;
  }
}
