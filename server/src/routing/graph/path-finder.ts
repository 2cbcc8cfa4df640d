import FlatQueue from "flatqueue";
import { calculateMinCostPerDegree, createCostHeuristic } from "./cost-heuristic";
import {
  canLeaveNode,
  getOppositeNode,
  type Graph,
  hasFlag,
  MINOR_FLAG,
  visitEdges,
} from "./graph";
import { listNearbyNodes, NodeSet } from "./node-set";
import { readAt } from "./typed-arrays";

/** Minor edges are searched at this many nodes around each end: about 3 km in a dense city. */
export const LOCAL_NODE_COUNT = 2000;
const NO_EDGE = -1;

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

/** Both lists are in the order of travel: edges[i] leads from nodes[i] to nodes[i + 1]. */
export interface Path {
  cost: number;
  nodes: Int32Array;
  edges: Int32Array;
}

interface Goal {
  links: Link[];
  bestCost: number;
  bestNode?: number;
}

/** Finds the cheapest paths from many origins with one A* search backward from the destination. */
export class PathFinder {
  private readonly minCostPerDegree: number;
  /** For each reached node, its cost to the destination and the first edge of that path. */
  private readonly costs: Float64Array;
  private readonly nextEdges: Int32Array;
  private readonly reachedNodes: NodeSet;
  private readonly settledNodes: NodeSet;
  private readonly localNodes: NodeSet;
  private readonly queue = new FlatQueue<number>();

  constructor(private readonly graph: Graph) {
    this.minCostPerDegree = calculateMinCostPerDegree(graph);
    this.costs = new Float64Array(graph.nodeCount);
    this.nextEdges = new Int32Array(graph.nodeCount);
    this.reachedNodes = new NodeSet(graph.nodeCount);
    this.settledNodes = new NodeSet(graph.nodeCount);
    this.localNodes = new NodeSet(graph.nodeCount);
  }

  findPaths(origins: Origin[], destinationLinks: Link[]): (Path | undefined)[] {
    this.markLocalNodes([destinationLinks, ...origins.map(({ links }) => links)]);
    const localGoals = this.searchBackward(origins, destinationLinks, "local");
    const isComplete = getCostLimit(localGoals) < Infinity;
    const goals = isComplete ? localGoals : this.searchBackward(origins, destinationLinks, "all");
    return goals.map((goal) => this.tracePath(goal));
  }

  private markLocalNodes(tripEnds: Link[][]): void {
    this.localNodes.clear();
    for (const links of tripEnds) {
      const startNodes = links.map(({ node }) => node);
      const nodes = listNearbyNodes(this.graph, startNodes, LOCAL_NODE_COUNT, this.reachedNodes);
      for (const node of nodes) this.localNodes.add(node);
    }
  }

  private searchBackward(
    origins: Origin[],
    destinationLinks: Link[],
    minorEdges: "local" | "all",
  ): Goal[] {
    const { graph, costs, nextEdges, reachedNodes, settledNodes, localNodes, queue } = this;
    const goals = origins.map(({ links, directCost }): Goal => ({ links, bestCost: directCost }));
    const goalNodes = new Set(goals.flatMap(({ links }) => links.map(({ node }) => node)));
    const estimateCost = createCostHeuristic(graph, [...goalNodes], this.minCostPerDegree);

    function relaxNode(node: number, cost: number, edge: number): void {
      if (reachedNodes.has(node) && readAt(costs, node) <= cost) return;
      reachedNodes.add(node);
      costs[node] = cost;
      nextEdges[node] = edge;
      queue.push(node, cost + estimateCost(node));
    }

    function settleNode(node: number, cost: number): void {
      const allowsMinorEdges = minorEdges === "all" || localNodes.has(node);
      settledNodes.add(node);
      visitEdges(graph, node, (edge, neighbor) => {
        if (!allowsMinorEdges && hasFlag(graph, edge, MINOR_FLAG)) return;
        if (!canLeaveNode(graph, edge, neighbor)) return;
        relaxNode(neighbor, cost + readAt(graph.edgeCosts, edge), edge);
      });
    }

    for (const collection of [queue, reachedNodes, settledNodes]) collection.clear();
    for (const { node, cost } of destinationLinks) relaxNode(node, cost, NO_EDGE);

    let costLimit = getCostLimit(goals);
    while ((queue.peekValue() ?? Infinity) < costLimit) {
      const node = queue.pop();
      if (node === undefined || settledNodes.has(node)) continue;

      const cost = readAt(costs, node);
      settleNode(node, cost);
      if (goalNodes.has(node)) {
        for (const goal of goals) updateGoal(goal, node, cost);
        costLimit = getCostLimit(goals);
      }
    }
    return goals;
  }

  private tracePath({ bestCost, bestNode }: Goal): Path | undefined {
    if (bestNode === undefined) return undefined;

    const nodes = [bestNode];
    const edges = [];
    let node = bestNode;
    while (this.nextEdges[node] !== NO_EDGE) {
      const edge = readAt(this.nextEdges, node);
      node = getOppositeNode(this.graph, edge, node);
      edges.push(edge);
      nodes.push(node);
    }
    return { cost: bestCost, nodes: Int32Array.from(nodes), edges: Int32Array.from(edges) };
  }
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
