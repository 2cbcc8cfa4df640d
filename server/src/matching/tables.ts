import {
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { requests } from "../requests/tables";
import { users } from "../users/tables";

/** `declined` includes a withdrawn offer; `cancelled` is a job that the professional gave up. */
export const invitationStatusEnum = pgEnum("invitation_status", [
  "pending",
  "accepted",
  "declined",
  "cancelled",
]);

/** A professional who was notified of a request, with the price fixed at that time. */
export const invitations = pgTable(
  "invitations",
  {
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    professionalId: uuid()
      .notNull()
      .references(() => users.id),
    /** The latest search of the request that notified this professional. */
    searchNumber: integer().notNull(),
    status: invitationStatusEnum().notNull(),
    baseFeeCents: integer().notNull(),
    perKmCents: integer().notNull(),
    heavySurchargeCents: integer().notNull(),
    priceCents: integer().notNull(),
    /** By road, from the professional to the pick-up. */
    distanceKm: doublePrecision().notNull(),
    notifiedAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.professionalId] }),
    index("invitations_professional_index").on(table.professionalId, table.notifiedAt),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
