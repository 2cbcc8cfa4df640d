import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { users } from "../users/tables";

export const verificationCodes = pgTable("verification_codes", {
  phoneHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  sentAt: timestamptz().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index("sessions_user_index").on(table.userId),
    index("sessions_expiry_index").on(table.expiresAt),
  ],
);
