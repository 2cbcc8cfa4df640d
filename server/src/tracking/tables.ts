import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { geographyPoint, timestamptz } from "../core/database/columns";
import { requests } from "../requests/tables";
import { users } from "../users/tables";

/** Separate from the profile, because every ping rewrites the row. */
export const presences = pgTable(
  "presences",
  {
    professionalId: uuid()
      .primaryKey()
      .references(() => users.id),
    isOnline: boolean().notNull(),
    position: geographyPoint(),
    /** When the server received `position`. */
    lastSeenAt: timestamptz(),
    /** When the device measured `position`. It only orders pings, as a device clock may be wrong. */
    measuredAt: timestamptz(),
  },
  (table) => [
    // With lastSeenAt in the index, the nearest-neighbour scan skips stale rows without reading them.
    index("presences_matching_index")
      .using("gist", table.position, table.lastSeenAt)
      .where(sql`${table.isOnline}`),
  ],
);

export const locationPings = pgTable(
  "location_pings",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
    position: geographyPoint().notNull(),
    at: timestamptz().notNull(),
    /** Marks the last ping of a completed job, which the purge keeps. */
    isRetained: boolean().notNull().default(false),
  },
  (table) => [
    index("location_pings_request_index").on(table.requestId, table.at, table.id),
    index("location_pings_professional_index").on(table.professionalId),
    index("location_pings_purge_index")
      .on(table.at)
      .where(sql`not ${table.isRetained}`),
  ],
);
