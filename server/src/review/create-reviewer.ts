import { eq, isNull, or } from "drizzle-orm";
import { z } from "zod";
import type { AppContext } from "../context";
import { parseInput } from "../core/validation/parse-input";
import { phoneSchema } from "../core/validation/phone-schema";
import { personNameSchema } from "../users/schemas";
import { type UserRow, users } from "../users/tables";

const reviewerInputSchema = z.object({ phone: phoneSchema, name: personNameSchema });

/** Also takes a number that has signed in without choosing a role. Repeating it updates the name. */
export async function createReviewer(
  { database, clock }: Pick<AppContext, "database" | "clock">,
  input: { phone?: string; name?: string },
): Promise<UserRow> {
  const { phone, name } = parseInput(reviewerInputSchema, input);
  const [reviewer] = await database
    .insert(users)
    .values({ phone, name, role: "reviewer", createdAt: clock.now() })
    .onConflictDoUpdate({
      target: users.phone,
      set: { name, role: "reviewer" },
      setWhere: or(isNull(users.role), eq(users.role, "reviewer")),
    })
    .returning();
  if (!reviewer) throw new Error("phone belongs to a driver or a professional; a role is set once");
  return reviewer;
}
