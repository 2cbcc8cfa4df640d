import { index, integer, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { requests } from "../requests/tables";
import { users } from "../users/tables";

export const paymentMethodEnum = pgEnum("payment_method", ["cash", "debit", "credit", "pix"]);

/** What the professional reports having received in person. The app takes no payment. */
export const paymentRecords = pgTable(
  "payment_records",
  {
    requestId: uuid()
      .primaryKey()
      .references(() => requests.id),
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
    method: paymentMethodEnum().notNull(),
    amountCents: integer().notNull(),
    recordedAt: timestamptz().notNull(),
  },
  (table) => [index("payment_records_earnings_index").on(table.professionalId, table.recordedAt)],
);
