import { sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { toGeography } from "../core/database/columns";
import { toGeometry } from "../geodata/geometry";
import { roads } from "../geodata/tables";
import { formatAddress, formatCity, formatCoordinates } from "./address-text";
import { type Area, findArea } from "./find-area";
import type { AddressText, ReverseGeocodingResult } from "./schemas";
import { addresses, kmMarkers, places } from "./tables";

const MAX_ADDRESS_DISTANCE_M = 40;
const MAX_ROAD_DISTANCE_M = 80;
const MAX_KM_MARKER_DISTANCE_M = 1000;
/** Exceeds MAX_ROAD_DISTANCE_M at every latitude of Brazil. */
const ROAD_SEARCH_RADIUS_DEGREES = 0.001;

type NearestAddress = { street: string; houseNumber: number; distanceM: number };
type NearestRoad = { name: string; reference: string | null; km: number | null; distanceM: number };

async function findNearestAddress(
  { database }: AppContext,
  coordinates: Coordinates,
): Promise<NearestAddress | undefined> {
  const point = toGeography(coordinates);
  const { rows } = await database.execute<NearestAddress>(sql`
    select (select name from ${places} where id = street_id) as street, house_number as "houseNumber",
      ST_Distance(location, ${point}, false) as "distanceM"
    from ${addresses}
    where house_number is not null and ST_DWithin(location, ${point}, ${MAX_ADDRESS_DISTANCE_M}, false)
    order by "distanceM" limit 1`);
  return rows[0];
}

async function findNearestRoad(
  { database }: AppContext,
  coordinates: Coordinates,
): Promise<NearestRoad | undefined> {
  const point = toGeography(coordinates);
  const { rows } = await database.execute<NearestRoad>(sql`
    select road.*, (
      select km from ${kmMarkers} marker
      where marker.reference = road.reference and ST_DWithin(location, ${point}, ${MAX_KM_MARKER_DISTANCE_M}, false)
      order by location <-> ${point} limit 1)
    from (
      select coalesce(name, reference) as name, reference,
        ST_Distance(line::geography, ${point}, false) as "distanceM"
      from ${roads}
      where coalesce(name, reference) is not null
        and line && ST_Expand(${toGeometry(coordinates)}, ${ROAD_SEARCH_RADIUS_DEGREES})
      order by "distanceM" limit 1
    ) road
    where "distanceM" <= ${MAX_ROAD_DISTANCE_M}`);
  return rows[0];
}

function formatStreet(address?: NearestAddress, road?: NearestRoad): string | undefined {
  // A vehicle stands on the road, so a house on another street counts only when it is nearer.
  if (address && (!road || road.name === address.street || address.distanceM < road.distanceM)) {
    return `${address.street}, ${address.houseNumber}`;
  }
  if (!road?.reference) return road?.name;

  const highway = road.name === road.reference ? road.name : `${road.name} (${road.reference})`;
  return road.km === null ? highway : `${highway}, km ${Math.round(road.km)}`;
}

function formatPosition(coordinates: Coordinates, area?: Area, street?: string): AddressText {
  const title = street ?? area?.district;
  if (area && !title) return formatCity(area);
  return formatAddress(title ?? formatCoordinates(coordinates), area);
}

/** Names a position by the first that is near enough: house, road, district, city, coordinates. */
export async function reverseGeocode(
  context: AppContext,
  coordinates: Coordinates,
): Promise<ReverseGeocodingResult> {
  const [area, address, road] = await Promise.all([
    findArea(context, coordinates),
    findNearestAddress(context, coordinates),
    findNearestRoad(context, coordinates),
  ]);
  return {
    ...formatPosition(coordinates, area, formatStreet(address, road)),
    ibgeCode: area?.ibgeCode ?? null,
    isCovered: area?.isActive ?? false,
  };
}
