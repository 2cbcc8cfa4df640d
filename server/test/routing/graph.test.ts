import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { findStrongComponents } from "../../src/routing/graph/components";
import { GraphBuilder } from "../../src/routing/graph/graph-builder";
import { LOCAL_NODE_COUNT, PathFinder } from "../../src/routing/graph/path-finder";

interface Edge {
  source: number;
  target: number;
  cost: number;
  isOneWay?: boolean;
  isMinor?: boolean;
}

const NODES = Array.from({ length: 12 }, (_, node) => node);
const anyNode = fc.constantFrom(...NODES);
const anyEdges = fc.array(
  fc.record({
    source: anyNode,
    target: anyNode,
    cost: fc.integer({ min: 1, max: 9 }),
    isOneWay: fc.boolean(),
  }),
  { minLength: 10, maxLength: 30 },
);

function buildGraph(nodeCount: number, edges: Edge[]) {
  const builder = new GraphBuilder();
  for (let node = 0; node < nodeCount; node++) builder.addNode({ lat: node % 4, lng: node / 1000 });
  for (const edge of edges) builder.addEdge(edge.source, edge.target, edge.cost, edge);
  return builder.build();
}

function findCosts(pathFinder: PathFinder, origins: number[], destination: number) {
  return pathFinder
    .findPaths(
      origins.map((node) => ({ links: [{ node, cost: 0 }], directCost: Infinity })),
      [{ node: destination, cost: 0 }],
    )
    .map((path) => path?.cost ?? Infinity);
}

/** Bellman-Ford, as the reference. */
function calculateExpectedCost(edges: Edge[], origin: number, destination: number) {
  const costs = new Map([[origin, 0]]);
  const getCost = (node: number) => costs.get(node) ?? Infinity;
  for (const { source, target, cost, isOneWay } of NODES.flatMap(() => edges)) {
    costs.set(target, Math.min(getCost(target), getCost(source) + cost));
    if (!isOneWay) costs.set(source, Math.min(getCost(source), getCost(target) + cost));
  }
  return getCost(destination);
}

describe("PathFinder", () => {
  it("finds the cheapest cost from every origin", () => {
    fc.assert(
      fc.property(anyEdges, fc.array(anyNode), anyNode, (edges, origins, destination) => {
        const costs = findCosts(
          new PathFinder(buildGraph(NODES.length, edges)),
          origins,
          destination,
        );

        expect(costs).toEqual(
          origins.map((origin) => calculateExpectedCost(edges, origin, destination)),
        );
      }),
    );
  });

  it("uses minor edges in the middle of a trip that has no other way", () => {
    const edgeCount = 3 * LOCAL_NODE_COUNT;
    const edges = Array.from({ length: edgeCount }, (_, source) => ({
      source,
      target: source + 1,
      cost: 1,
      isMinor: true,
    }));

    expect(findCosts(new PathFinder(buildGraph(edgeCount + 1, edges)), [0], edgeCount)).toEqual([
      edgeCount,
    ]);
  });
});

describe("findStrongComponents", () => {
  it("groups two nodes exactly when each reaches the other", () => {
    fc.assert(
      fc.property(anyEdges, anyNode, anyNode, (edges, first, second) => {
        const { roots } = findStrongComponents(buildGraph(NODES.length, edges));

        const roundTripCost =
          calculateExpectedCost(edges, first, second) + calculateExpectedCost(edges, second, first);
        expect(roots[first] === roots[second]).toBe(roundTripCost < Infinity);
      }),
    );
  });
});
