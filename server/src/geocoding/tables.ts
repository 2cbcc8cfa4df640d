import { sql } from "drizzle-orm";
import {
  boolean,
  customType,
  index,
  integer,
  pgEnum,
  pgTable,
  real,
  text,
} from "drizzle-orm/pg-core";
import { geographyPoint } from "../core/database/columns";

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

export const placeKindEnum = pgEnum("place_kind", [
  "city",
  "district",
  "street",
  "highway",
  "fuel_station",
  "repair_shop",
]);

/** Everything that search finds by name. The tables here are bulk-loaded and have no foreign keys. */
export const places = pgTable(
  "places",
  {
    id: integer().primaryKey(),
    kind: placeKindEnum().notNull(),
    /** False for the bundled cities and districts, which an import keeps. */
    isImported: boolean().notNull(),
    name: text().notNull(),
    district: text(),
    ibgeCode: text().notNull(),
    location: geographyPoint().notNull(),
    /** The search terms of `name`. */
    nameTerms: text().array().notNull(),
    /** See lexemes.ts. */
    searchVector: tsvector().notNull(),
  },
  (table) => [
    index("places_search_index")
      .using("gin", table.searchVector)
      .where(sql`kind not in ('city', 'district')`),
    // No VACUUM follows the load of the bundled data, so this index keeps no pending list.
    index("places_area_search_index")
      .using("gin", table.searchVector)
      .with({ fastupdate: false })
      .where(sql`kind in ('city', 'district')`),
    index("places_district_location_index")
      .using("gist", table.location)
      .where(sql`kind = 'district'`),
  ],
);

export type PlaceRow = typeof places.$inferSelect;

/** Every term of every place name: the dictionary for correcting a typo. */
export const searchTerms = pgTable("search_terms", { term: text().primaryKey() }, (table) => [
  index("search_terms_prefix_index").on(table.term.op("text_pattern_ops")),
]);

/** A point on a street with a house number, a postcode or both. */
export const addresses = pgTable(
  "addresses",
  {
    streetId: integer().notNull(),
    houseNumber: integer(),
    /** The eight digits of a CEP. */
    postcode: text(),
    location: geographyPoint().notNull(),
  },
  (table) => [
    index("addresses_street_index").on(table.streetId, table.houseNumber),
    index("addresses_postcode_index").on(table.postcode),
    index("addresses_location_index").using("gist", table.location),
  ],
);

export const kmMarkers = pgTable(
  "km_markers",
  {
    /** A highway code such as BR-116. */
    reference: text().notNull(),
    km: real().notNull(),
    location: geographyPoint().notNull(),
  },
  (table) => [
    index("km_markers_reference_index").on(table.reference, table.km),
    index("km_markers_location_index").using("gist", table.location),
  ],
);
