import type { Coordinates } from "../../core/coordinates";
import { type Link, type Path, PathFinder } from "../graph/path-finder";
import { type Leg, RoadSnapper, type Snap } from "./road-snapper";
import type { StreetNetwork } from "./street-network";

/** A pin this near a road is at an address of that road, so the gap is not charged. */
const ON_ROAD_TOLERANCE_KM = 0.2;

export interface StreetRoute {
  /** From the road nearest to the origin to the road nearest to the destination. */
  line: Coordinates[];
  /** The straight-line distance between the trip's ends and `line`, beyond the tolerance. */
  offRoadKm: number;
}

interface Departure {
  links: (Link & Leg)[];
  /** Present when the trip can stay on one edge. */
  directLeg?: Leg;
  offRoadKm: number;
}

function calculateOffRoadKm({ distanceKm }: Snap): number {
  return Math.max(0, distanceKm - ON_ROAD_TOLERANCE_KM);
}

function findLinkLine(links: (Link & Leg)[], node: number | undefined): Coordinates[] {
  return links.find((link) => link.node === node)?.line ?? [];
}

/** Finds the quickest legal route on imported roads. */
export class StreetRouter {
  private readonly snapper: RoadSnapper;
  private readonly pathFinder: PathFinder;

  constructor(private readonly network: StreetNetwork) {
    this.snapper = new RoadSnapper(network);
    this.pathFinder = new PathFinder(network.graph);
  }

  /** Returns a route for each of `origins`, or undefined where no road leads to `destination`. */
  findRoutes(origins: Coordinates[], destination: Coordinates): (StreetRoute | undefined)[] {
    const arrival = this.snapper.snapPosition(destination);
    if (!arrival) return origins.map(() => undefined);

    const arrivalLinks = this.snapper.listLinks(arrival, "arrival");
    const departures = origins.map((origin) => this.findDeparture(origin, arrival));
    const paths = this.pathFinder.findPaths(
      departures.map(({ links, directLeg }) => ({
        links,
        directCost: directLeg?.cost ?? Infinity,
      })),
      arrivalLinks,
    );

    return departures.map(({ links, directLeg, offRoadKm }, index) => {
      const path = paths[index];
      if (!path) return directLeg && { line: directLeg.line, offRoadKm };

      const line = [
        ...findLinkLine(links, path.nodes.at(0)),
        ...this.getPathLine(path),
        ...findLinkLine(arrivalLinks, path.nodes.at(-1)),
      ];
      return { line, offRoadKm };
    });
  }

  private findDeparture(origin: Coordinates, arrival: Snap): Departure {
    const snap = this.snapper.snapPosition(origin);
    if (snap?.component !== arrival.component) return { links: [], offRoadKm: Infinity };

    return {
      links: this.snapper.listLinks(snap, "departure"),
      directLeg:
        snap.edge === arrival.edge
          ? this.snapper.findLeg(snap.edge, snap.offset, arrival.offset)
          : undefined,
      offRoadKm: calculateOffRoadKm(snap) + calculateOffRoadKm(arrival),
    };
  }

  private getPathLine({ edges, nodes }: Path): Coordinates[] {
    const { graph, lines } = this.network;
    const pathLine: Coordinates[] = [];
    for (const [index, edge] of edges.entries()) {
      const line = lines.getLine(edge);
      pathLine.push(...(graph.edgeSources[edge] === nodes[index] ? line : line.reverse()));
    }
    return pathLine;
  }
}
