import { calculateStraightLineKm, type Coordinates } from "../../src/core/coordinates";
import { roundDistanceKm, type RouteCalculator } from "../../src/routing/route-calculator";

export const ROAD_FACTOR = 1.3;

function calculateRoadKm(from: Coordinates, to: Coordinates) {
  return roundDistanceKm(calculateStraightLineKm(from, to) * ROAD_FACTOR);
}

export const straightLineRouteCalculator: RouteCalculator = {
  calculateRoute: async (from, to) => ({
    distanceKm: calculateRoadKm(from, to),
    isEstimated: true,
    geometry: [from, to],
  }),
  calculateApproachDistancesKm: async (origins, destination) =>
    origins.map((origin) => calculateRoadKm(origin, destination)),
};
