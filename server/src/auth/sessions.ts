import { eq, lte, type SQL } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { generateToken, hashToken } from "../core/hashing";
import { sessions } from "./tables";

/** Counted from the last use. */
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

async function revokeSessions({ database, realtime }: AppContext, condition: SQL): Promise<void> {
  const revokedSessions = await database
    .delete(sessions)
    .where(condition)
    .returning({ id: sessions.id });
  realtime.disconnectSessions(revokedSessions.map((session) => session.id));
}

export function revokeSession(context: AppContext, sessionId: string): Promise<void> {
  return revokeSessions(context, eq(sessions.id, sessionId));
}

export function revokeUserSessions(context: AppContext, userId: string): Promise<void> {
  return revokeSessions(context, eq(sessions.userId, userId));
}

export function revokeExpiredSessions(context: AppContext): Promise<void> {
  return revokeSessions(context, lte(sessions.expiresAt, context.clock.now()));
}
