import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { definePreparedQuery } from "../core/database/prepared-query";
import { runInTransaction } from "../core/database/transaction";
import { ApiError, ValidationError } from "../core/errors";
import type { Locale } from "../core/validation/common-schemas";
import { lockUser } from "./locking";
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
