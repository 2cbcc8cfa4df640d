import { and, eq, gt, isNotNull, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Actor } from "../core/access";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { hashToken } from "../core/hashing";
import { users } from "../users/tables";
import { SESSION_LIFETIME_MS } from "./sessions";
import { sessions } from "./tables";

const RENEWAL_INTERVAL_MS = DAY_MS;

/** Resolves a session token to its user and extends the session, at most once a day. */
export type Authenticator = (token: string) => Promise<Actor | undefined>;

export function createAuthenticator({ database, clock }: AppContext): Authenticator {
  // Every authenticated request runs this query, so it is built and planned once.
  const sessionQuery = database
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
    )
    .prepare("find_session");

  return async (token) => {
    const now = clock.now();
    const [session] = await sessionQuery.execute({ tokenHash: hashToken(token), now });
    if (!session) return undefined;

    const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
    if (expiresAt >= addMilliseconds(session.expiresAt, RENEWAL_INTERVAL_MS)) {
      await database
        .update(sessions)
        .set({ expiresAt })
        .where(eq(sessions.id, session.actor.sessionId));
    }
    return session.actor;
  };
}
