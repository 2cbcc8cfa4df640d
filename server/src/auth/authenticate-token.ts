import { eq, isNotNull, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Actor } from "../core/access";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { defineBatchedQuery } from "../core/database/batched-query";
import { definePreparedQuery } from "../core/database/prepared-query";
import { hashToken } from "../core/hashing";
import { users } from "../users/tables";
import { SESSION_LIFETIME_MS } from "./sessions";
import { sessions } from "./tables";

const RENEWAL_INTERVAL_MS = DAY_MS;

const selectSessions = definePreparedQuery("select_sessions", (database) =>
  database
    .select({
      tokenHash: sessions.tokenHash,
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
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder("tokenHashes")})`),
);

const selectSession = defineBatchedQuery(0, async (database, tokenHashes: readonly string[]) => {
  const rows = await selectSessions(database, { tokenHashes });
  const rowByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((tokenHash) => rowByTokenHash.get(tokenHash));
});

/** Resolves a session token to its user and extends the session, at most once a day. */
export async function authenticateToken(
  { database, clock }: AppContext,
  token: string,
): Promise<Actor | undefined> {
  const now = clock.now();
  const session = await selectSession(database, hashToken(token));
  if (!session || session.expiresAt <= now) return undefined;

  const { actor } = session;
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (expiresAt >= addMilliseconds(session.expiresAt, RENEWAL_INTERVAL_MS)) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.id, actor.sessionId));
  }
  return actor;
}
