import { and, eq, isNull, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { definePreparedQuery } from "../core/database/prepared-query";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError, NotFoundError, ValidationError } from "../core/errors";
import type { Locale } from "../core/validation/common-schemas";
import type { ProfileInput } from "./schemas";
import { type UserRow, users } from "./tables";

const selectUser = definePreparedQuery("select_user", (database) =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder("userId"))),
);

export async function getUser({ database }: AppContext, userId: string): Promise<UserRow> {
  return getSingleRow(await selectUser(database, { userId }));
}

/**
 * Serializes a user's own write with the suspension and deletion of the account.
 * Throws `unauthenticated` when a deletion committed after the access check.
 */
export async function lockUser({ database }: TransactionContext, userId: string): Promise<UserRow> {
  const user = getSingleRow(
    await database.select().from(users).where(eq(users.id, userId)).for("no key update"),
  );
  if (user.deletionRequestedAt) throw new ApiError("unauthenticated", `User ${userId} is deleted`);
  return user;
}

/** Takes the same lock as lockUser on another user's account. Throws `not_found` when it is deleted. */
export async function lockExistingUser(
  { database }: TransactionContext,
  userId: string,
): Promise<UserRow> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .for("no key update");
  if (!user) throw new NotFoundError("User", userId);
  return user;
}

export function saveProfile(
  context: AppContext,
  userId: string,
  input: ProfileInput,
): Promise<UserRow> {
  return runInTransaction(context, async (transaction) => {
    const { role } = await lockUser(transaction, userId);
    if (!role && !input.role) throw new ValidationError({ role: "required" });
    if (role && input.role && role !== input.role) {
      throw new ApiError("role_already_set", `User ${userId} already has role ${role}`);
    }
    return getSingleRow(
      await transaction.database.update(users).set(input).where(eq(users.id, userId)).returning(),
    );
  });
}

export async function saveLocale(
  { database }: AppContext,
  userId: string,
  locale: Locale,
): Promise<UserRow> {
  return getSingleRow(
    await database.update(users).set({ locale }).where(eq(users.id, userId)).returning(),
  );
}
