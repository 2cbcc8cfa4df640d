import { type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { type CoverageArea, selectContainingArea } from "../coverage/coverage";
import { toGeometry } from "../geodata/geometry";
import { places } from "./tables";

/** Districts are points, so one farther away than this is probably not the one at the position. */
const MAX_DISTRICT_DISTANCE_M = 2000;

export type Area = CoverageArea & { district: string | null };

export interface AreaDescription {
  district: string | null;
  city: string | null;
  state: string | null;
}

/** Selects the name of the district of the municipality `ibgeCode` at the geometry `point`. */
export function selectDistrictName(point: SQL, ibgeCode: SQL): SQL {
  return sql`(
    select district.name from ${places} district
    where district.kind = 'district' and district.ibge_code = ${ibgeCode}
      and ST_DWithin(district.location, ${point}::geography, ${MAX_DISTRICT_DISTANCE_M}, false)
    order by district.location <-> ${point}::geography limit 1)`;
}

export async function findArea(
  { database }: AppContext,
  coordinates: Coordinates,
): Promise<Area | undefined> {
  const point = toGeometry(coordinates);
  const { rows } = await database.execute<Area>(sql`
    select ibge_code as "ibgeCode", city, state, is_active as "isActive",
      ${selectDistrictName(point, sql`area.ibge_code`)} as district
    from ${selectContainingArea(point)} area`);
  return rows[0];
}

/** What a professional may know of a position before hire. It never names a street. */
export async function describeArea(
  context: AppContext,
  coordinates: Coordinates,
): Promise<AreaDescription> {
  const area = await findArea(context, coordinates);
  return { district: area?.district ?? null, city: area?.city ?? null, state: area?.state ?? null };
}
