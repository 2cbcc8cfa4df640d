import { and, eq, gt, sql } from "drizzle-orm";
import { sessions } from "../auth/tables";
import type { AppContext } from "../context";
import { defineBatchedQuery } from "../core/database/batched-query";
import { definePreparedQuery } from "../core/database/prepared-query";
import { runInTransaction } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import type { Locale } from "../core/validation/common-schemas";
import { users } from "../users/tables";
import type { PushTokenInput } from "./schemas";
import { pushTokens } from "./tables";

interface PushRecipient extends PushTokenInput {
  userId: string;
  locale: Locale;
}

/** Replaces the session's token. A token of another session moves here: the phone changed users. */
export function savePushToken(
  context: AppContext,
  sessionId: string,
  input: PushTokenInput,
): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const [session] = await database
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for("no key update");
    if (!session) throw new ApiError("unauthenticated", `Session ${sessionId} is revoked`);

    await database.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
    await database
      .insert(pushTokens)
      .values({ ...input, sessionId })
      .onConflictDoUpdate({ target: pushTokens.token, set: { ...input, sessionId } });
  });
}

const selectRecipients = definePreparedQuery("select_push_recipients", (database) =>
  database
    .select({
      token: pushTokens.token,
      platform: pushTokens.platform,
      userId: users.id,
      locale: users.locale,
    })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.userId} = any(${sql.placeholder("userIds")})`,
        gt(sessions.expiresAt, sql.placeholder("now")),
      ),
    ),
);

// The worker starts its jobs in bursts, so a burst needs no waiting time to form a batch.
const selectRecipientsInBatch = defineBatchedQuery(
  0,
  async (database, lookups: readonly { userIds: string[]; now: Date }[]) => {
    const recipients = await selectRecipients(database, {
      userIds: lookups.flatMap(({ userIds }) => userIds),
      now: lookups.at(-1)?.now,
    });
    return lookups.map(({ userIds }) =>
      recipients.filter(({ userId }) => userIds.includes(userId)),
    );
  },
);

export function listPushRecipients(
  { database, clock }: AppContext,
  userIds: string[],
): Promise<PushRecipient[]> {
  return selectRecipientsInBatch(database, { userIds, now: clock.now() });
}
