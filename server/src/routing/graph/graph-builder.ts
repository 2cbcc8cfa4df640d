import type { Coordinates } from "../../core/coordinates";
import { type Arcs, type Graph, INCOMING, MAJOR, OUTGOING } from "./graph";
import { ArrayBuilder, readAt } from "./typed-arrays";

/** Groups the two arcs of every edge by node with a counting sort. */
function buildArcs(
  nodeCount: number,
  sources: Int32Array,
  targets: Int32Array,
  edgeFlags: Uint8Array,
): Arcs {
  const arcOffsets = new Int32Array(nodeCount + 1);
  for (const nodes of [sources, targets]) {
    for (const node of nodes) arcOffsets[node] = readAt(arcOffsets, node) + 1;
  }
  for (let node = 1; node <= nodeCount; node++) {
    arcOffsets[node] = readAt(arcOffsets, node) + readAt(arcOffsets, node - 1);
  }

  const arcNeighbors = new Int32Array(2 * edgeFlags.length);
  const arcEdges = new Int32Array(arcNeighbors.length);
  const arcFlags = new Uint8Array(arcNeighbors.length);
  function addArc(node: number, neighbor: number, edge: number, flags: number): void {
    const arc = readAt(arcOffsets, node) - 1;
    arcOffsets[node] = arc;
    arcNeighbors[arc] = neighbor;
    arcEdges[arc] = edge;
    arcFlags[arc] = flags;
  }

  edgeFlags.forEach((flags, edge) => {
    const reversedFlags = INCOMING | (flags & INCOMING ? OUTGOING : 0) | (flags & MAJOR);
    addArc(readAt(sources, edge), readAt(targets, edge), edge, flags);
    addArc(readAt(targets, edge), readAt(sources, edge), edge, reversedFlags);
  });
  return { arcOffsets, arcNeighbors, arcEdges, arcFlags };
}

export class GraphBuilder {
  private readonly lats = new ArrayBuilder(Float32Array);
  private readonly lngs = new ArrayBuilder(Float32Array);
  private readonly sources = new ArrayBuilder(Int32Array);
  private readonly targets = new ArrayBuilder(Int32Array);
  private readonly costs = new ArrayBuilder(Float32Array);
  private readonly flags = new ArrayBuilder(Uint8Array);

  /** Returns the index of the new node. */
  addNode({ lat, lng }: Coordinates): number {
    this.lats.push(lat);
    this.lngs.push(lng);
    return this.lats.length - 1;
  }

  addEdge(
    source: number,
    target: number,
    cost: number,
    { isOneWay = false, isMinor = false } = {},
  ): void {
    this.sources.push(source);
    this.targets.push(target);
    this.costs.push(cost);
    this.flags.push(OUTGOING | (isOneWay ? 0 : INCOMING) | (isMinor ? 0 : MAJOR));
  }

  build(): Graph {
    const edgeSources = this.sources.build();
    const edgeTargets = this.targets.build();
    const edgeFlags = this.flags.build();
    return {
      nodeCount: this.lats.length,
      nodeLats: this.lats.build(),
      nodeLngs: this.lngs.build(),
      edgeSources,
      edgeTargets,
      edgeCosts: this.costs.build(),
      edgeFlags,
      ...buildArcs(this.lats.length, edgeSources, edgeTargets, edgeFlags),
    };
  }
}
