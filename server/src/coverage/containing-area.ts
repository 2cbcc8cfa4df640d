import { type SQL, sql } from "drizzle-orm";
import { coverageAreas } from "./tables";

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
