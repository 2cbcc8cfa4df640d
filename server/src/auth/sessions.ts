import { and, eq, gt, isNotNull } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Actor } from "../core/access";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { generateToken, hashToken } from "../core/hashing";
import { users } from "../users/tables";
import { sessions } from "./tables";

export const SESSION_LIFETIME_MS = 180 * DAY_MS;

/** Returns the new session's token, which is stored only as a hash. */
export async function createSession(
  { database, clock }: AppContext,
  userId: string,
): Promise<string> {
  const token = generateToken();
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, SESSION_LIFETIME_MS);
  await database
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), createdAt, expiresAt });
  return token;
}

export async function findActorByToken(
  { database, clock }: AppContext,
  token: string,
): Promise<Actor | undefined> {
  const [actor] = await database
    .select({
      userId: users.id,
      sessionId: sessions.id,
      role: users.role,
      isSuspended: isNotNull(users.suspensionReason).mapWith(Boolean),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, clock.now())));
  return actor;
}

export async function revokeSession(
  { database, realtime }: AppContext,
  sessionId: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
  realtime.disconnectSessions([sessionId]);
}

export async function revokeUserSessions(
  { database, realtime }: AppContext,
  userId: string,
): Promise<void> {
  const revokedSessions = await database
    .delete(sessions)
    .where(eq(sessions.userId, userId))
    .returning();
  realtime.disconnectSessions(revokedSessions.map((session) => session.id));
}
