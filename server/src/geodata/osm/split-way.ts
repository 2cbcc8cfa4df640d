import type { Coordinates } from "../../core/coordinates";
import type { NodeStore } from "./node-store";

export interface WaySection {
  sourceNodeId: number;
  targetNodeId: number;
  line: Coordinates[];
}

/** Splits a way at its junctions, and leaves a gap at each node that has no coordinates. */
export function splitWay(nodeIds: number[], nodes: NodeStore): WaySection[] {
  const sections: WaySection[] = [];
  let section: WaySection | undefined;

  for (const id of nodeIds) {
    const coordinates = nodes.findCoordinates(id);
    if (!coordinates) {
      section = undefined;
      continue;
    }
    if (section) {
      section.line.push(coordinates);
      section.targetNodeId = id;
    }
    if (!section || nodes.isJunction(id)) {
      section = { sourceNodeId: id, targetNodeId: id, line: [coordinates] };
      sections.push(section);
    }
  }
  return sections.filter(({ line }) => line.length > 1);
}
