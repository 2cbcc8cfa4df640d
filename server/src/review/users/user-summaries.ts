import { desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { AppContext } from "../../context";
import { NotFoundError } from "../../core/errors";
import { professionalProfiles } from "../../professionals/tables";
import { users } from "../../users/tables";
import type { UserSummary } from "./schemas";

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
