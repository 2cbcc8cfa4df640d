import { and, desc, eq, isNull, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { AppContext } from "../../context";
import { buildCursorCondition, buildPage, type Page } from "../../core/http/pagination";
import { professionalProfiles } from "../../professionals/tables";
import { matchSearchQuery } from "../../users/search-text";
import { users } from "../../users/tables";
import type { UserSearchQuery, UserSummary } from "./schemas";
import { listUserSummaries } from "./user-summaries";

export const NEWEST_USER_COUNT = 2000;

function selectNewestMatches(
  { database }: AppContext,
  { query, limit }: UserSearchQuery,
  isListed: SQL | undefined,
): SQLWrapper {
  const newest = database
    .select({ id: users.id, createdAt: users.createdAt, searchText: users.searchText })
    .from(users)
    .where(isListed)
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(NEWEST_USER_COUNT)
    .as("newest");
  return database
    .select({ id: newest.id })
    .from(newest)
    .leftJoin(professionalProfiles, eq(professionalProfiles.userId, newest.id))
    .where(
      or(
        matchSearchQuery(newest.searchText, query),
        matchSearchQuery(professionalProfiles.searchText, query),
      ),
    )
    .orderBy(desc(newest.createdAt), desc(newest.id))
    .limit(limit + 1);
}

/** One query a table, because an OR across their join could use neither trigram index. */
function selectAllMatches({ database }: AppContext, query: string): SQLWrapper {
  return unionAll(
    database.select({ id: users.id }).from(users).where(matchSearchQuery(users.searchText, query)),
    database
      .select({ id: professionalProfiles.userId })
      .from(professionalProfiles)
      .where(matchSearchQuery(professionalProfiles.searchText, query)),
  );
}

/**
 * Searches names, business names, phone numbers, CPFs and CNPJs. An empty query lists everyone.
 *
 * A common query fills its page from the newest users; a rare one has few matches in the trigram
 * indexes. PostgreSQL cannot tell which it is, so the search tries them in that order.
 */
export async function searchUsers(
  context: AppContext,
  search: UserSearchQuery,
): Promise<Page<UserSummary>> {
  const { query, cursor, limit } = search;
  const isListed = and(
    isNull(users.deletionRequestedAt),
    buildCursorCondition(cursor, { time: users.createdAt, id: users.id, direction: "desc" }),
  );
  // Unlike IN, array() keeps PostgreSQL from merging `ids` into a scan of all users by age.
  const listUsers = (ids: SQLWrapper): Promise<UserSummary[]> =>
    listUserSummaries(context, and(isListed, sql`${users.id} = any(array${ids})`), limit + 1);

  const newestRows = await listUsers(selectNewestMatches(context, search, isListed));
  const rows =
    newestRows.length > limit ? newestRows : await listUsers(selectAllMatches(context, query));
  return buildPage(rows, limit, (user) => ({ time: user.createdAt, id: user.id }));
}
