import { type SQL, sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";
import type { Coordinates } from "../core/coordinates";

/** A line or polygon in SRID 4326. It accepts EWKT and is read through PostGIS functions. */
export const geometry = customType<{ data: string }>({ dataType: () => "geometry" });

export function toGeometry({ lat, lng }: Coordinates): SQL {
  return sql`ST_Point(${lng}, ${lat}, 4326)`;
}
