import { avg, count, eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds, HOUR_MS } from "../core/clock";
import { getSingleRow } from "../core/database/client";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { professionalProfiles } from "../professionals/tables";
import { getPartyRequest } from "../requests/find-requests";
import { lockUserRow } from "../users/locking";
import type { Rating, RatingInput } from "./schemas";
import { ratings } from "./tables";

const RATING_EDIT_WINDOW_MS = 24 * HOUR_MS;

export type StoredRating = Omit<Rating, "editableUntil">;

export const storedRatingFields = {
  id: ratings.id,
  stars: ratings.stars,
  comment: ratings.comment,
  createdAt: ratings.createdAt,
};

export function buildRating(rating: StoredRating): Rating {
  return { ...rating, editableUntil: addMilliseconds(rating.createdAt, RATING_EDIT_WINDOW_MS) };
}

export async function updateRatingAverage(
  { database }: TransactionContext,
  professionalId: string,
): Promise<void> {
  const summary = getSingleRow(
    await database
      .select({ ratingAverage: avg(ratings.stars).mapWith(Number), ratingCount: count() })
      .from(ratings)
      .where(eq(ratings.professionalId, professionalId)),
  );
  await database
    .update(professionalProfiles)
    .set(summary)
    .where(eq(professionalProfiles.userId, professionalId));
}

export async function saveRating(
  context: AppContext,
  driverId: string,
  requestId: string,
  input: RatingInput,
): Promise<Rating> {
  const { status, professionalId } = await getPartyRequest(context, driverId, requestId);
  if (status !== "completed" || !professionalId) {
    throw new ApiError("rating_not_allowed", `Request ${requestId} is ${status}, not completed`);
  }

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await lockUserRow(transaction, professionalId);
    const [existing] = await database
      .select()
      .from(ratings)
      .where(eq(ratings.requestId, requestId));
    if (existing && buildRating(existing).editableUntil <= clock.now()) {
      throw new ApiError("rating_edit_expired", `Rating ${existing.id} is no longer editable`);
    }

    const values = { stars: input.stars, comment: input.comment || null };
    const rating = getSingleRow(
      await database
        .insert(ratings)
        .values({
          ...values,
          requestId,
          professionalId,
          authorId: driverId,
          createdAt: clock.now(),
        })
        .onConflictDoUpdate({ target: ratings.requestId, set: values })
        .returning(),
    );
    await updateRatingAverage(transaction, professionalId);
    return buildRating(rating);
  });
}
