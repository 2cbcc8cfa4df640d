import type { AppContext } from "../context";
import { calculateStraightLineKm, type Coordinates } from "../core/coordinates";
import { ApiError } from "../core/errors";
import { type Area, findArea } from "../geocoding/find-area";
import type { LocationInput } from "./input-schemas";
import { type RequestLocation, snapToGrid } from "./locations";
import type { TowRouteRow } from "./tables";

const MAX_TOW_DISTANCE_KM = 500;

export interface TowPlan extends Omit<TowRouteRow, "requestId"> {
  dropoff: RequestLocation;
}

function addArea(location: LocationInput, area: Area | undefined): RequestLocation {
  if (!area) return { ...location, area: null };
  return { ...location, area: area.district ? `${area.district}, ${area.city}` : area.city };
}

function assertTowDistance(distanceKm: number): void {
  if (distanceKm > MAX_TOW_DISTANCE_KM) {
    throw new ApiError("route_too_long", `The tow route exceeds ${MAX_TOW_DISTANCE_KM} km`);
  }
}

/** Throws `not_covered` unless `pickup` lies in an active coverage area. */
export async function resolvePickup(
  context: AppContext,
  pickup: LocationInput,
): Promise<RequestLocation> {
  const area = await findArea(context, pickup);
  if (!area?.isActive) throw new ApiError("not_covered", "Not yet covered here");
  return addArea(pickup, area);
}

export async function planTow(
  context: AppContext,
  pickup: Coordinates,
  dropoff: LocationInput,
): Promise<TowPlan> {
  // No road is shorter than the straight line, so this refuses a far drop-off without routing.
  assertTowDistance(calculateStraightLineKm(pickup, dropoff));

  const { routeCalculator } = context;
  const [area, route, approximateRoute] = await Promise.all([
    findArea(context, dropoff),
    routeCalculator.calculateRoute(pickup, dropoff),
    routeCalculator.calculateRoute(snapToGrid(pickup), snapToGrid(dropoff)),
  ]);
  assertTowDistance(route.distanceKm);
  return { dropoff: addArea(dropoff, area), route, approximateGeometry: approximateRoute.geometry };
}
