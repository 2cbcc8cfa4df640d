// House numbers and km markers: known points along a road, with interpolation between them.
import { sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { selectContainingArea } from "../coverage/containing-area";
import { interpolatePoint } from "../routing/geometry/polyline";
import type { Location } from "./build-place";
import { addresses, kmMarkers } from "./tables";

const MAX_KM_DIFFERENCE = 10;

interface NumberedPoint extends Coordinates {
  number: number;
}

/** Aggregates the columns `number` and `location` into NumberedPoint[], in ascending order. */
const POINTS_AGGREGATE = sql`json_agg(json_build_object(
  'number', number, 'lat', ST_Y(location::geometry), 'lng', ST_X(location::geometry)) order by number)`;

function locateNumber(points: NumberedPoint[], number: number): Location | undefined {
  const lower = points.findLast((point) => point.number <= number);
  const upper = points.find((point) => point.number > number);
  if (lower?.number === number) return { ...lower, isExact: true };
  if (!lower || !upper) return lower ?? upper;
  return interpolatePoint([lower, upper], (number - lower.number) / (upper.number - lower.number));
}

/** Returns the location of `houseNumber` on each of `streetIds` that has a known house. */
export async function locateHouses(
  { database }: AppContext,
  streetIds: number[],
  houseNumber: number,
): Promise<Map<number, Location | undefined>> {
  const { rows } = await database.execute<{ id: number; points: NumberedPoint[] }>(sql`
    select id, ${POINTS_AGGREGATE} as points
    from unnest(${sql.param(streetIds)}::int[]) id, lateral (
      (select house_number as number, location from ${addresses}
        where street_id = id and house_number <= ${houseNumber} order by house_number desc limit 1)
      union all
      (select house_number, location from ${addresses}
        where street_id = id and house_number > ${houseNumber} order by house_number limit 1)
    ) neighbor
    group by id`);
  return new Map(rows.map(({ id, points }) => [id, locateNumber(points, houseNumber)]));
}

/** A federal highway restarts at km 0 in each state, so there is one location for each state. */
export async function locateKm(
  { database }: AppContext,
  reference: string,
  km: number,
): Promise<(Location & { state: string })[]> {
  const { rows } = await database.execute<{ state: string; points: NumberedPoint[] }>(sql`
    select state, ${POINTS_AGGREGATE} as points
    from (
      select km as number, location from ${kmMarkers}
      where reference = ${reference} and km between ${km - MAX_KM_DIFFERENCE} and ${km + MAX_KM_DIFFERENCE}
    ) marker, lateral ${selectContainingArea(sql`location::geometry`)} area
    group by state order by state`);
  return rows.flatMap(({ state, points }) => {
    const location = locateNumber(points, km);
    return location ? { ...location, state } : [];
  });
}
