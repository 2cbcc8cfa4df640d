import { type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { toGeometry } from "../geodata/geometry";
import { coverageAreas } from "./tables";

export type CoverageArea = Pick<
  typeof coverageAreas.$inferSelect,
  "ibgeCode" | "city" | "state" | "isActive"
>;

/**
 * Selects the row of the municipality that contains the geometry `point`. Where neighbours overlap,
 * an active one wins, then the one with the nearer seat.
 */
export function selectContainingArea(point: SQL): SQL {
  return sql`(
    select ibge_code, city, state, is_active from ${coverageAreas}
    where ST_Intersects(polygon, ${point})
    order by is_active desc, seat::geometry <-> ${point}, ibge_code limit 1)`;
}

export async function findCoverageArea(
  { database }: AppContext,
  coordinates: Coordinates,
): Promise<CoverageArea | undefined> {
  const { rows } = await database.execute<CoverageArea>(sql`
    select ibge_code as "ibgeCode", city, state, is_active as "isActive"
    from ${selectContainingArea(toGeometry(coordinates))} area`);
  return rows[0];
}
