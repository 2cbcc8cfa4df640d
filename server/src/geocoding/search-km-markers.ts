import { sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { calculateStraightLineKm, type Coordinates } from "../core/coordinates";
import { roads } from "../geodata/tables";
import { resolvePlace } from "./build-place";
import { matchPlaces } from "./match-places";
import { locateKm } from "./numbered-locations";
import type { ParsedAddress } from "./parse-address";
import type { Place } from "./schemas";
import { places } from "./tables";

/** About 100 m: a street's location is a point of one of its roads, or a house beside it. */
const ROAD_SEARCH_RADIUS_DEGREES = 0.001;

/** Returns the code of the best-matching road that has one: "Dutra" → BR-116. */
async function findHighwayReference(
  context: AppContext,
  name: string,
  position?: Coordinates,
): Promise<string | undefined> {
  const streets = await matchPlaces(context, name, { position, kinds: "streets" });
  const { rows } = await context.database.execute<{ reference: string }>(sql`
    select reference
    from unnest(${sql.param(streets.map(({ id }) => id))}::int[]) with ordinality as match(id, rank)
    join ${places} street using (id)
    join ${roads} road on road.name = street.name
      and road.line && ST_Expand(street.location::geometry, ${ROAD_SEARCH_RADIUS_DEGREES})
    where reference is not null order by rank limit 1`);
  return rows[0]?.reference;
}

export async function searchKmMarkers(
  context: AppContext,
  { name, highwayReference, km }: ParsedAddress,
  position?: Coordinates,
): Promise<Place[]> {
  if (km === undefined) return [];
  const reference = highwayReference ?? (await findHighwayReference(context, name, position));
  if (!reference) return [];

  const locations = await locateKm(context, reference, km);
  const getDistanceKm = (location: Coordinates): number =>
    position ? calculateStraightLineKm(position, location) : 0;
  return Promise.all(
    locations
      .sort((first, second) => getDistanceKm(first) - getDistanceKm(second))
      .map((location) => resolvePlace(context, "km_marker", `${reference}, km ${km}`, location)),
  );
}
