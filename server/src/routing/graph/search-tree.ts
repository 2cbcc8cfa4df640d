import FlatQueue from "flatqueue";
import { getOppositeNode, type Graph } from "./graph";
import { NodeSet } from "./node-set";
import { readAt } from "./typed-arrays";

const NO_EDGE = -1;

/** Both lists are in the order of travel: edges[i] leads from nodes[i] to nodes[i + 1]. */
export interface Branch {
  nodes: number[];
  edges: number[];
}

/** The cheapest known paths to a destination, grown by A*. Its arrays are reused by every search. */
export class SearchTree {
  /** For each reached node, its cost to the destination and the first edge of that path. */
  private readonly costs: Float64Array;
  private readonly nextEdges: Int32Array;
  private readonly reachedNodes: NodeSet;
  private readonly settledNodes: NodeSet;
  private readonly queue = new FlatQueue<number>();
  private estimateCost: (node: number) => number = () => 0;

  constructor(private readonly graph: Graph) {
    this.costs = new Float64Array(graph.nodeCount);
    this.nextEdges = new Int32Array(graph.nodeCount);
    this.reachedNodes = new NodeSet(graph.nodeCount);
    this.settledNodes = new NodeSet(graph.nodeCount);
  }

  clear(): void {
    this.queue.clear();
    this.reachedNodes.clear();
    this.settledNodes.clear();
  }

  /** Directs the search at a new goal. Settled costs stay valid, so only the queue is reordered. */
  setHeuristic(estimateCost: (node: number) => number): void {
    const frontier: number[] = [];
    for (let node = this.queue.pop(); node !== undefined; node = this.queue.pop()) {
      if (!this.isSettled(node)) frontier.push(node);
    }
    this.estimateCost = estimateCost;
    for (const node of frontier) this.queue.push(node, this.getCost(node) + estimateCost(node));
  }

  isSettled(node: number): boolean {
    return this.settledNodes.has(node);
  }

  getCost(node: number): number {
    return readAt(this.costs, node);
  }

  relaxNode(node: number, cost: number, nextEdge = NO_EDGE): void {
    if (this.reachedNodes.has(node) && this.getCost(node) <= cost) return;
    this.reachedNodes.add(node);
    this.costs[node] = cost;
    this.nextEdges[node] = nextEdge;
    this.queue.push(node, cost + this.estimateCost(node));
  }

  /** Returns the next node whose cost is final, while a path below `costLimit` may remain. */
  settleNextNode(costLimit: number): number | undefined {
    while ((this.queue.peekValue() ?? Infinity) < costLimit) {
      const node = this.queue.pop();
      if (node !== undefined && !this.isSettled(node)) {
        this.settledNodes.add(node);
        return node;
      }
    }
    return undefined;
  }

  /** Follows the arcs of `node` that have all of `requiredFlags`. */
  expandNode(node: number, requiredFlags: number): void {
    const { arcOffsets, arcFlags, arcNeighbors, arcEdges, edgeCosts } = this.graph;
    const cost = this.getCost(node);
    const end = readAt(arcOffsets, node + 1);
    for (let arc = readAt(arcOffsets, node); arc < end; arc++) {
      if ((readAt(arcFlags, arc) & requiredFlags) !== requiredFlags) continue;
      const neighbor = readAt(arcNeighbors, arc);
      if (this.isSettled(neighbor)) continue;

      const edge = readAt(arcEdges, arc);
      this.relaxNode(neighbor, cost + readAt(edgeCosts, edge), edge);
    }
  }

  traceBranch(startNode: number): Branch {
    const branch: Branch = { nodes: [startNode], edges: [] };
    let node = startNode;
    while (this.nextEdges[node] !== NO_EDGE) {
      const edge = readAt(this.nextEdges, node);
      node = getOppositeNode(this.graph, edge, node);
      branch.edges.push(edge);
      branch.nodes.push(node);
    }
    return branch;
  }
}
