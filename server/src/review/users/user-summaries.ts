import {
  and,
  type AnyColumn,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  type SQL,
} from "drizzle-orm";
import type { AppContext } from "../../context";
import { NotFoundError } from "../../core/errors";
import { buildCursorCondition, buildPage, type Page } from "../../core/http/pagination";
import { professionalProfiles } from "../../professionals/tables";
import { matchSearchQuery } from "../../users/search-text";
import { users } from "../../users/tables";
import type { UserSearchQuery, UserSummary } from "./schemas";

/** Newest first. `condition` may refer to `users` and `professionalProfiles`. */
export function listUserSummaries(
  { database }: AppContext,
  condition: SQL | undefined,
  limit: number,
): Promise<UserSummary[]> {
  return database
    .select({ ...getTableColumns(users), legalName: professionalProfiles.legalName })
    .from(users)
    .leftJoin(professionalProfiles, eq(professionalProfiles.userId, users.id))
    .where(condition)
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(limit);
}

export async function getUserSummary(context: AppContext, userId: string): Promise<UserSummary> {
  const [user] = await listUserSummaries(context, eq(users.id, userId), 1);
  if (!user) throw new NotFoundError("User", userId);
  return user;
}

/** Searches names, business names, phone numbers, CPFs and CNPJs. An empty query lists everyone. */
export async function searchUsers(
  context: AppContext,
  { query, cursor, limit }: UserSearchQuery,
): Promise<Page<UserSummary>> {
  function searchColumn(column: AnyColumn): Promise<UserSummary[]> {
    const condition = and(
      matchSearchQuery(column, query),
      isNull(users.deletionRequestedAt),
      buildCursorCondition(cursor, { time: users.createdAt, id: users.id, direction: "desc" }),
    );
    return listUserSummaries(context, condition, limit + 1);
  }

  // One query a table, because an OR across the join could use neither trigram index.
  const matches = await Promise.all(
    [users.searchText, professionalProfiles.searchText].map(searchColumn),
  );
  const matchedIds = matches.flat().map((user) => user.id);
  const rows = await listUserSummaries(context, inArray(users.id, matchedIds), limit + 1);
  return buildPage(rows, limit, (user) => ({ time: user.createdAt, id: user.id }));
}
