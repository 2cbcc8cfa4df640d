import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { requests } from "../requests/tables";

export const shareLinks = pgTable("share_links", {
  id: uuid().primaryKey(),
  requestId: uuid()
    .notNull()
    .unique("share_links_one_per_request")
    .references(() => requests.id),
  tokenHash: text().notNull().unique("share_links_token_hash_unique"),
  createdAt: timestamptz().notNull(),
});
