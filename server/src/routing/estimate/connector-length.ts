// A connector is a straight line that stands for roads that the bundled data does not have.
import { calculateStraightLineKm, type Coordinates } from "../../core/coordinates";

/** Road length over straight line for a short connector from an arbitrary position. */
export const LOCAL_DETOUR_FACTOR = 1.3;

/**
 * The longer a connector, the less likely a direct road. The growth also makes the network cheaper
 * than the direct connector from some length on, so the two need no threshold between them.
 */
const DETOUR_GROWTH_PER_KM = 0.003;
const MAX_DETOUR_FACTOR = 1.6;
const LINK_DETOUR_GROWTH_PER_KM = 0.035;

export function estimateConnectorKm(
  from: Coordinates,
  to: Coordinates,
  baseFactor: number,
): number {
  const straightLineKm = calculateStraightLineKm(from, to);
  return (
    straightLineKm * Math.min(MAX_DETOUR_FACTOR, baseFactor + DETOUR_GROWTH_PER_KM * straightLineKm)
  );
}

/** A link joins a trip's end to the network. Its steeper growth makes distant nodes irrelevant. */
export function estimateLinkKm(from: Coordinates, to: Coordinates): number {
  const straightLineKm = calculateStraightLineKm(from, to);
  return straightLineKm * (LOCAL_DETOUR_FACTOR + LINK_DETOUR_GROWTH_PER_KM * straightLineKm);
}
