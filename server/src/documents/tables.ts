import { sql } from "drizzle-orm";
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { users } from "../users/tables";
import { DOCUMENT_KINDS } from "./schemas";

export const documentKindEnum = pgEnum("document_kind", DOCUMENT_KINDS);

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    kind: documentKindEnum().notNull(),
    storagePath: text().notNull(),
    /** True while the owner's application or one of their reports uses the document. */
    isAttached: boolean().notNull().default(false),
    /** Orders the documents that were attached together. */
    sortIndex: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index("documents_owner_index").on(table.ownerId, table.createdAt),
    index("documents_unattached_index")
      .on(table.createdAt)
      .where(sql`not is_attached`),
  ],
);

export type DocumentRow = typeof documents.$inferSelect;
