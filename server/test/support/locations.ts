import { type Coordinates, KM_PER_LATITUDE_DEGREE } from "../../src/core/coordinates";
import { ROAD_FACTOR } from "./straight-line-route-calculator";

export const SAO_PAULO = { lat: -23.5614, lng: -46.6559 };
/** Outside the launch states. */
export const SALVADOR = { lat: -12.9714, lng: -38.5014 };

export function moveNorth(origin: Coordinates, straightLineKm: number): Coordinates {
  return { lat: origin.lat + straightLineKm / KM_PER_LATITUDE_DEGREE, lng: origin.lng };
}

export function moveNorthByRoad(origin: Coordinates, roadKm: number): Coordinates {
  return moveNorth(origin, roadKm / ROAD_FACTOR);
}
