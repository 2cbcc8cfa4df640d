import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { geographyPoint } from "../core/database/columns";
import { geometry } from "../geodata/geometry";

/** One row a municipality. */
export const coverageAreas = pgTable(
  "coverage_areas",
  {
    id: uuid().primaryKey().defaultRandom(),
    ibgeCode: text().notNull().unique("coverage_areas_ibge_code_unique"),
    state: text().notNull(),
    city: text().notNull(),
    /** normalizeName of `city`. */
    normalizedCity: text().notNull(),
    isActive: boolean().notNull(),
    seat: geographyPoint().notNull(),
    polygon: geometry().notNull(),
  },
  (table) => [
    index("coverage_areas_polygon_index").using("gist", table.polygon),
    index("coverage_areas_name_index").on(table.normalizedCity, table.ibgeCode),
  ],
);
