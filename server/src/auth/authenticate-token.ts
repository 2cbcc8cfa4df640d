import { and, eq, gt, isNotNull, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Actor } from "../core/access";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { definePreparedQuery } from "../core/database/prepared-query";
import { hashToken } from "../core/hashing";
import { users } from "../users/tables";
import { SESSION_LIFETIME_MS } from "./sessions";
import { sessions } from "./tables";

const RENEWAL_INTERVAL_MS = DAY_MS;

const selectSession = definePreparedQuery("select_session", (database) =>
  database
    .select({
      expiresAt: sessions.expiresAt,
      actor: {
        userId: users.id,
        sessionId: sessions.id,
        role: users.role,
        isSuspended: isNotNull(users.suspensionReason).mapWith(Boolean),
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.expiresAt, sql.placeholder("now")),
      ),
    ),
);

/** Resolves a session token to its user and extends the session, at most once a day. */
export async function authenticateToken(
  { database, clock }: AppContext,
  token: string,
): Promise<Actor | undefined> {
  const now = clock.now();
  const [session] = await selectSession(database, { tokenHash: hashToken(token), now });
  if (!session) return undefined;

  const { actor } = session;
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (expiresAt >= addMilliseconds(session.expiresAt, RENEWAL_INTERVAL_MS)) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.id, actor.sessionId));
  }
  return actor;
}
