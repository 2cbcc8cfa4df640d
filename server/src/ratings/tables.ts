import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { requests } from "../requests/tables";
import { users } from "../users/tables";

export const ratings = pgTable(
  "ratings",
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid()
      .notNull()
      .unique("ratings_one_per_request")
      .references(() => requests.id),
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null once the author's account is erased. */
    authorId: uuid().references(() => users.id),
    stars: integer().notNull(),
    comment: text(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index("ratings_professional_index").on(table.professionalId, table.createdAt, table.id),
    index("ratings_author_index").on(table.authorId),
    check("ratings_stars_range", sql`${table.stars} between 1 and 5`),
  ],
);
