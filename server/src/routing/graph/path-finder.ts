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

interface Goal {
  links: Link[];
  bestCost: number;
  bestNode?: number;
}

/** A node that costs this much improves no goal. */
function getCostLimit(goals: Goal[]): number {
  return Math.max(...goals.map(({ links, bestCost }) => (links.length > 0 ? bestCost : 0)));
}

function updateGoal(goal: Goal, node: number, nodeCost: number): void {
  for (const link of goal.links) {
    if (link.node === node && link.cost + nodeCost < goal.bestCost) {
      goal.bestCost = link.cost + nodeCost;
      goal.bestNode = node;
    }
  }
}

/** Finds the cheapest paths from many origins with one search backward from the destination. */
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
    let goals = this.searchBackward(origins, destinationLinks, INCOMING | MAJOR);
    if (getCostLimit(goals) === Infinity)
      goals = this.searchBackward(origins, destinationLinks, INCOMING);

    return goals.map(({ bestNode, bestCost }) =>
      bestNode === undefined ? undefined : { ...this.tree.traceBranch(bestNode), cost: bestCost },
    );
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
  ): Goal[] {
    const { tree, localNodes } = this;
    const goals = origins.map(({ links, directCost }): Goal => ({ links, bestCost: directCost }));
    const goalNodes = new Set(goals.flatMap(({ links }) => links.map(({ node }) => node)));
    tree.startSearch(createCostHeuristic(this.graph, [...goalNodes], this.minCostPerDegree));
    for (const { node, cost } of destinationLinks) tree.relaxNode(node, cost);

    let costLimit = getCostLimit(goals);
    for (;;) {
      const node = tree.settleNextNode(costLimit);
      if (node === undefined) return goals;

      const isLocal = localNodes.has(node);
      tree.expandNode(node, isLocal ? INCOMING : midTripFlags);
      if (isLocal && goalNodes.has(node)) {
        for (const goal of goals) updateGoal(goal, node, tree.getCost(node));
        costLimit = getCostLimit(goals);
      }
    }
  }
}
