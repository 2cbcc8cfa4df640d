import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { requests } from "../requests/tables";
import { users } from "../users/tables";

export const offerStatusEnum = pgEnum("offer_status", ["open", "hired", "closed"]);

export const offers = pgTable(
  "offers",
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
    status: offerStatusEnum().notNull(),
    priceCents: integer().notNull(),
    etaMin: integer().notNull(),
    distanceKm: doublePrecision().notNull(),
    acceptsCard: boolean().notNull(),
    acceptsPix: boolean().notNull(),
    isInstant: boolean().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    unique("offers_one_per_professional_and_request").on(table.requestId, table.professionalId),
    uniqueIndex("offers_one_hired_per_request")
      .on(table.requestId)
      .where(sql`${table.status} = 'hired'`),
    index("offers_professional_index").on(table.professionalId, table.status),
  ],
);

export type OfferRow = typeof offers.$inferSelect;
