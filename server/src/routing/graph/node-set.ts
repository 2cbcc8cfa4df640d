import { type Graph, INCOMING, OUTGOING, visitNeighbors } from "./graph";

/** A set of nodes that is cleared in constant time, so that every search can reuse it. */
export class NodeSet {
  private readonly generations: Uint32Array;
  private generation = 1;

  constructor(nodeCount: number) {
    this.generations = new Uint32Array(nodeCount);
  }

  add(node: number): void {
    this.generations[node] = this.generation;
  }

  has(node: number): boolean {
    return this.generations[node] === this.generation;
  }

  clear(): void {
    this.generation += 1;
  }
}

/** Returns about `maxCount` nodes around `startNodes`, breadth first. It overwrites `visited`. */
export function listNearbyNodes(
  graph: Graph,
  startNodes: number[],
  maxCount: number,
  visited: NodeSet,
): number[] {
  const nodes = [...startNodes];
  visited.clear();
  for (const node of nodes) visited.add(node);
  for (const node of nodes) {
    if (nodes.length >= maxCount) break;
    visitNeighbors(graph, node, INCOMING | OUTGOING, (neighbor) => {
      if (visited.has(neighbor)) return;
      visited.add(neighbor);
      nodes.push(neighbor);
    });
  }
  return nodes;
}
