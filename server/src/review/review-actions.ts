import { and, desc, eq, or, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { AppContext } from "../context";
import type { TransactionContext } from "../core/database/transaction";
import { timestampSchema } from "../core/validation/common-schemas";
import { users } from "../users/tables";
import { reviewActionKindEnum, type ReviewActionRow, reviewActions } from "./tables";

const MAX_LISTED_ACTION_COUNT = 50;

export const reviewActionSchema = z
  .object({
    id: z.int(),
    kind: z.enum(reviewActionKindEnum.enumValues).meta({ id: "ReviewActionKind" }),
    reviewerName: z.string().nullable(),
    reason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "ReviewAction" });

export type ReviewAction = z.infer<typeof reviewActionSchema>;

/** The record that an action concerns. */
interface ReviewSubject {
  type: ReviewActionRow["subjectType"];
  id: string;
}

interface ReviewActionInput {
  reviewerId: string;
  kind: ReviewActionRow["kind"];
  subject: ReviewSubject;
  requestId?: string;
  reason?: string;
}

export function matchReviewSubject({ type, id }: ReviewSubject): SQL | undefined {
  return and(eq(reviewActions.subjectType, type), eq(reviewActions.subjectId, id));
}

export async function recordReviewAction(
  { database, clock }: TransactionContext,
  { subject, ...action }: ReviewActionInput,
): Promise<void> {
  await database.insert(reviewActions).values({
    ...action,
    subjectType: subject.type,
    subjectId: subject.id,
    createdAt: clock.now(),
  });
}

/** The latest actions on any of `subjects`, newest first. */
export function listReviewActions(
  { database }: AppContext,
  ...subjects: [ReviewSubject, ...ReviewSubject[]]
): Promise<ReviewAction[]> {
  return database
    .select({
      id: reviewActions.id,
      kind: reviewActions.kind,
      reviewerName: users.name,
      reason: reviewActions.reason,
      createdAt: reviewActions.createdAt,
    })
    .from(reviewActions)
    .innerJoin(users, eq(users.id, reviewActions.reviewerId))
    .where(or(...subjects.map(matchReviewSubject)))
    .orderBy(desc(reviewActions.id))
    .limit(MAX_LISTED_ACTION_COUNT);
}
