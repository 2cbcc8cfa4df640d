import { type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { definePreparedQuery } from "../core/database/prepared-query";
import { selectContainingArea } from "../coverage/containing-area";
import type { City } from "../coverage/schemas";
import { places } from "./tables";

/** Districts are points, so one farther away than this is probably not the one at the position. */
const MAX_DISTRICT_DISTANCE_M = 2000;

export type Area = City & { district: string | null };

/** Selects the name of the district of the municipality `ibgeCode` at the geometry `point`. */
export function selectDistrictName(point: SQL, ibgeCode: SQL): SQL {
  return sql`(
    select district.name from ${places} district
    where district.kind = 'district' and district.ibge_code = ${ibgeCode}
      and ST_DWithin(district.location, ${point}::geography, ${MAX_DISTRICT_DISTANCE_M}, false)
    order by district.location <-> ${point}::geography limit 1)`;
}

const selectArea = definePreparedQuery("select_area", (database) => {
  const point = sql`ST_Point(${sql.placeholder("lng")}, ${sql.placeholder("lat")}, 4326)`;
  return database
    .select({
      ibgeCode: sql<string>`ibge_code`,
      city: sql<string>`city`,
      state: sql<Area["state"]>`state`,
      isActive: sql<boolean>`is_active`,
      district: sql<string | null>`${selectDistrictName(point, sql`area.ibge_code`)}`,
    })
    .from(sql`${selectContainingArea(point)} area`);
});

/** Returns the municipality at a position, whether it is covered, and the district if one is near. */
export async function findArea(
  { database }: AppContext,
  coordinates: Coordinates,
): Promise<Area | undefined> {
  const [area] = await selectArea(database, coordinates);
  return area;
}
