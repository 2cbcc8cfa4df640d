import { type Graph, INCOMING, OUTGOING, visitNeighbors } from "./graph";
import { ArrayBuilder, readAt } from "./typed-arrays";

const UNASSIGNED = -1;

export interface Components {
  /** The component of each node, identified by one of its nodes. */
  roots: Int32Array;
  /** The node count of each component, at the index of its root. */
  sizes: Int32Array;
}

/** An iterative depth-first search. A node is stacked again as ~node to record when it finishes. */
function listNodesInPostorder(graph: Graph): Int32Array {
  const postorder = new ArrayBuilder(Int32Array);
  const isVisited = new Uint8Array(graph.nodeCount);
  const stack: number[] = [];

  function enterNode(node: number): void {
    isVisited[node] = 1;
    stack.push(~node);
    visitNeighbors(graph, node, OUTGOING, (neighbor) => {
      if (!isVisited[neighbor]) stack.push(neighbor);
    });
  }

  for (let root = 0; root < graph.nodeCount; root++) {
    for (let entry: number | undefined = root; entry !== undefined; entry = stack.pop()) {
      if (entry < 0) postorder.push(~entry);
      else if (!isVisited[entry]) enterNode(entry);
    }
  }
  return postorder.build();
}

/** Groups the nodes that can all reach each other, with Kosaraju's algorithm. */
export function findStrongComponents(graph: Graph): Components {
  const roots = new Int32Array(graph.nodeCount).fill(UNASSIGNED);
  const sizes = new Int32Array(graph.nodeCount);

  for (const root of listNodesInPostorder(graph).reverse()) {
    if (readAt(roots, root) !== UNASSIGNED) continue;

    roots[root] = root;
    const members = [root];
    for (const node of members) {
      visitNeighbors(graph, node, INCOMING, (neighbor) => {
        if (roots[neighbor] !== UNASSIGNED) return;
        roots[neighbor] = root;
        members.push(neighbor);
      });
    }
    sizes[root] = members.length;
  }
  return { roots, sizes };
}
