import { sql } from "drizzle-orm";
import { check, index, integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { requests } from "../requests/tables";
import { users } from "../users/tables";
import { REPORT_CATEGORIES, REPORT_OUTCOMES } from "./schemas";

export const reportCategoryEnum = pgEnum("report_category", REPORT_CATEGORIES);
export const reportOutcomeEnum = pgEnum("report_outcome", REPORT_OUTCOMES);

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    /** The other party at the time of the report; the request may hire someone else later. */
    reportedUserId: uuid()
      .notNull()
      .references(() => users.id),
    /** The agreed price at the time of the report. */
    priceCents: integer().notNull(),
    category: reportCategoryEnum().notNull(),
    description: text(),
    photoIds: uuid().array().notNull(),
    createdAt: timestamptz().notNull(),
    outcome: reportOutcomeEnum(),
    resolutionNote: text(),
    resolvedAt: timestamptz(),
  },
  (table) => [
    index("reports_open_index")
      .on(table.createdAt, table.id)
      .where(sql`outcome is null`),
    index("reports_resolved_index")
      .on(table.createdAt, table.id)
      .where(sql`outcome is not null`),
    index("reports_reporter_index").on(table.reporterId, table.createdAt, table.id),
    index("reports_reported_user_index").on(table.reportedUserId),
    index("reports_request_index").on(table.requestId),
    check(
      "reports_outcome_has_time",
      sql`(${table.outcome} is null) = (${table.resolvedAt} is null)`,
    ),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
