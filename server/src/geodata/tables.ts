import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgEnum, pgTable, real, text } from "drizzle-orm/pg-core";
import { geometry } from "./geometry";

/** The bundled land outline. */
export const landAreas = pgTable("land_areas", { polygon: geometry().notNull() });

/** The bundled highway lines. */
export const highways = pgTable("highways", { line: geometry().notNull() });

export const roadLevelEnum = pgEnum("road_level", ["major", "minor"]);

/** One row an imported OpenStreetMap way. A one-way road is stored in its direction of travel. */
export const roads = pgTable(
  "roads",
  {
    name: text(),
    /** A highway code such as BR-116. */
    reference: text(),
    level: roadLevelEnum().notNull(),
    speedKmh: real().notNull(),
    isOneWay: boolean().notNull(),
    /** The OpenStreetMap node of each vertex of `line`. Roads meet where they share one. */
    nodeIds: bigint({ mode: "number" }).array().notNull(),
    line: geometry().notNull(),
  },
  (table) => [
    index("roads_line_index").using("gist", table.line),
    index("roads_major_line_index")
      .using("gist", table.line)
      .where(sql`level = 'major'`),
  ],
);
