import { and, count, desc, eq, isNull, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Actor } from "../core/access";
import { NotFoundError } from "../core/errors";
import {
  buildCursorCondition,
  buildPage,
  type Page,
  type PageQuery,
} from "../core/http/pagination";
import { professionalProfiles } from "../professionals/tables";
import { users } from "../users/tables";
import type { RatingPage, ReceivedRating } from "./schemas";
import { ratings } from "./tables";

const STAR_VALUES = [5, 4, 3, 2, 1];

async function listRatings(
  { database }: AppContext,
  professionalId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ReceivedRating>> {
  const rows = await database
    .select({
      id: ratings.id,
      stars: ratings.stars,
      comment: ratings.comment,
      createdAt: ratings.createdAt,
      authorFirstName: sql<string | null>`split_part(${users.name}, ' ', 1)`,
    })
    .from(ratings)
    .leftJoin(users, and(eq(users.id, ratings.authorId), isNull(users.deletionRequestedAt)))
    .where(
      and(
        eq(ratings.professionalId, professionalId),
        buildCursorCondition(cursor, {
          time: ratings.createdAt,
          id: ratings.id,
          direction: "desc",
        }),
      ),
    )
    .orderBy(desc(ratings.createdAt), desc(ratings.id))
    .limit(limit + 1);
  return buildPage(rows, limit, (rating) => ({ time: rating.createdAt, id: rating.id }));
}

async function getDistribution(
  { database }: AppContext,
  professionalId: string,
): Promise<RatingPage["distribution"]> {
  const rows = await database
    .select({ stars: ratings.stars, count: count() })
    .from(ratings)
    .where(eq(ratings.professionalId, professionalId))
    .groupBy(ratings.stars);
  return STAR_VALUES.map((stars) => rows.find((row) => row.stars === stars) ?? { stars, count: 0 });
}

/** A professional reads only their own ratings; the other roles read anyone's. */
export async function getReceivedRatings(
  context: AppContext,
  actor: Actor,
  professionalId: string,
  query: PageQuery,
): Promise<RatingPage> {
  const { ratingAverage, ratingCount, userId } = professionalProfiles;
  const [summary] = await context.database
    .select({ ratingAverage, ratingCount })
    .from(professionalProfiles)
    .where(eq(userId, professionalId));
  const isVisible = actor.role !== "professional" || actor.userId === professionalId;
  if (!summary || !isVisible) throw new NotFoundError("Professional", professionalId);

  const [page, distribution] = await Promise.all([
    listRatings(context, professionalId, query),
    getDistribution(context, professionalId),
  ]);
  return { ...page, ...summary, distribution };
}
