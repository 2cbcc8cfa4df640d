import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { cityColumns } from "../coverage/cities";
import { coverageAreas } from "../coverage/tables";
import { formatAddress, formatCity } from "./address-text";
import type { Place, PlaceSearchQuery } from "./schemas";
import { extractTerms } from "./search-terms";
import { places } from "./tables";

export async function searchPlaces(
  { database }: AppContext,
  { query }: PlaceSearchQuery,
): Promise<Place[]> {
  const tsquery = extractTerms(query)
    .map((term) => `(${term}:* | @${term})`)
    .join(" & ");
  const { kind, name, district, location } = places;
  const rows = await database
    .select({ ...cityColumns, kind, name, district, location })
    .from(places)
    .innerJoin(coverageAreas, eq(coverageAreas.ibgeCode, places.ibgeCode))
    .where(sql`search_vector @@ ${tsquery}::tsquery`)
    .orderBy(kind, sql`length(name)`)
    .limit(8);
  return rows.map((row) => ({
    ...(row.kind === "city" ? formatCity(row) : formatAddress(row.name, row)),
    ...row.location,
    kind: row.kind,
    ibgeCode: row.ibgeCode,
    isCovered: row.isActive,
    requiresPinConfirmation: true,
  }));
}
