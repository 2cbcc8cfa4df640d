import { calculateMinCostPerDegree, createCostHeuristic } from "./cost-heuristic";
import { type Graph, INCOMING, MAJOR } from "./graph";
import { listNearbyNodes, NodeSet } from "./node-set";
import { type Branch, SearchTree } from "./search-tree";

/** Minor edges are searched at this many nodes around each end: about 3 km in a dense city. */
export const LOCAL_NODE_COUNT = 2000;

/** A way between one end of a trip and a node of the graph. */
export interface Link {
  node: number;
  cost: number;
}

export interface Origin {
  links: Link[];
  /** The cost of reaching the destination without the graph. Only a cheaper path is returned. */
  directCost: number;
}

export interface Path extends Branch {
  cost: number;
}

/** Finds the cheapest paths from many origins by growing one tree from the destination. */
export class PathFinder {
  private readonly minCostPerDegree: number;
  private readonly tree: SearchTree;
  private readonly localNodes: NodeSet;

  constructor(private readonly graph: Graph) {
    this.minCostPerDegree = calculateMinCostPerDegree(graph);
    this.tree = new SearchTree(graph);
    this.localNodes = new NodeSet(graph.nodeCount);
  }

  /** Uses minor edges in the middle of a trip only if the major ones do not connect its ends. */
  findPaths(origins: Origin[], destinationLinks: Link[]): (Path | undefined)[] {
    this.markLocalNodes([destinationLinks, ...origins.map(({ links }) => links)]);
    const paths = this.searchBackward(origins, destinationLinks, INCOMING | MAJOR);
    const hasUnreachedOrigin = origins.some(
      ({ links, directCost }, index) =>
        !paths[index] && links.length > 0 && directCost === Infinity,
    );
    return hasUnreachedOrigin ? this.searchBackward(origins, destinationLinks, INCOMING) : paths;
  }

  private markLocalNodes(tripEnds: Link[][]): void {
    const vicinities = tripEnds.map((links) => {
      const startNodes = links.map(({ node }) => node);
      return listNearbyNodes(this.graph, startNodes, LOCAL_NODE_COUNT, this.localNodes);
    });
    for (const nodes of vicinities) {
      for (const node of nodes) this.localNodes.add(node);
    }
  }

  private searchBackward(
    origins: Origin[],
    destinationLinks: Link[],
    midTripFlags: number,
  ): (Path | undefined)[] {
    this.tree.clear();
    for (const { node, cost } of destinationLinks) this.tree.relaxNode(node, cost);
    return origins.map((origin) => this.growTreeToOrigin(origin, midTripFlags));
  }

  private growTreeToOrigin({ links, directCost }: Origin, midTripFlags: number): Path | undefined {
    if (links.length === 0) return undefined;

    const { tree, localNodes } = this;
    const linkedNodes = new Set(links.map(({ node }) => node));
    let best: Link | undefined;

    function considerNode(settledNode: number): void {
      for (const link of links) {
        if (link.node !== settledNode) continue;
        const cost = link.cost + tree.getCost(settledNode);
        if (cost < (best?.cost ?? directCost)) best = { node: settledNode, cost };
      }
    }

    [...linkedNodes].filter((node) => tree.isSettled(node)).forEach(considerNode);
    tree.setHeuristic(createCostHeuristic(this.graph, [...linkedNodes], this.minCostPerDegree));
    for (;;) {
      const node = tree.settleNextNode(best?.cost ?? directCost);
      if (node === undefined) return best && { ...tree.traceBranch(best.node), cost: best.cost };

      const isLocal = localNodes.has(node);
      tree.expandNode(node, isLocal ? INCOMING : midTripFlags);
      if (isLocal && linkedNodes.has(node)) considerNode(node);
    }
  }
}
