import { index, integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { requests } from "../requests/tables";
import { users } from "../users/tables";

export const reviewActionKindEnum = pgEnum("review_action_kind", [
  "application_approved",
  "application_rejected",
  "user_suspended",
  "user_reinstated",
  "job_closed",
  "report_resolved",
  "coverage_enabled",
  "coverage_disabled",
]);

export const reviewSubjectTypeEnum = pgEnum("review_subject_type", [
  "user",
  "report",
  "city",
  "state",
]);

/** The audit log of the reviewers. */
export const reviewActions = pgTable(
  "review_actions",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    reviewerId: uuid()
      .notNull()
      .references(() => users.id),
    kind: reviewActionKindEnum().notNull(),
    subjectType: reviewSubjectTypeEnum().notNull(),
    /** A user id, a report id, a city's IBGE code or a state's two-letter code. */
    subjectId: text().notNull(),
    /** The job that `reason` is about; the erasure of either of its parties clears `reason`. */
    requestId: uuid().references(() => requests.id),
    reason: text(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index("review_actions_subject_index").on(table.subjectType, table.subjectId, table.id),
    index("review_actions_reviewer_index").on(table.reviewerId),
    index("review_actions_request_index").on(table.requestId),
  ],
);

export type ReviewActionRow = typeof reviewActions.$inferSelect;
