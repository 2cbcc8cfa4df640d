import { sql } from "drizzle-orm";
import { bigint, boolean, index, integer, pgEnum, pgTable, real, text } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { geometry } from "./geometry";

/** The bundled land outline. */
export const landAreas = pgTable("land_areas", { polygon: geometry().notNull() });

/** The bundled highway lines. */
export const highways = pgTable("highways", { line: geometry().notNull() });

/** A major road carries through traffic; a minor one serves the addresses along it. */
export const roadLevelEnum = pgEnum("road_level", ["major", "minor"]);

/** An imported road between two junctions. A one-way road is stored in its direction of travel. */
export const roads = pgTable(
  "roads",
  {
    name: text(),
    /** A highway code such as BR-116. */
    reference: text(),
    level: roadLevelEnum().notNull(),
    speedKmh: real().notNull(),
    isOneWay: boolean().notNull(),
    /** The OpenStreetMap nodes at the ends of `line`. Roads meet where they share one. */
    sourceNodeId: bigint({ mode: "number" }).notNull(),
    targetNodeId: bigint({ mode: "number" }).notNull(),
    line: geometry().notNull(),
  },
  (table) => [
    index("roads_line_index").using("gist", table.line),
    index("roads_major_line_index")
      .using("gist", table.line)
      .where(sql`level = 'major'`),
  ],
);

export type RoadRow = typeof roads.$inferSelect;

/** One row a completed import. A running server reloads its road graph when a row is added. */
export const osmImports = pgTable("osm_imports", {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  fileNames: text().array().notNull(),
  createdAt: timestamptz().notNull().defaultNow(),
});
