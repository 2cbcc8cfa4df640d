import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { ApiError } from "../core/errors";
import { hashToken, hashWithSecret } from "../core/hashing";
import { getPartyRequest } from "../requests/find-requests";
import { isActiveJobStatus } from "../requests/state-machine";
import { shareLinks } from "./tables";

/** Derived from the link's random id, so the URL can be shown again and the database holds no token. */
function deriveToken({ config }: AppContext, linkId: string): string {
  return hashWithSecret(config.HASH_SECRET, `share:${linkId}`);
}

function buildShareUrl(context: AppContext, linkId: string): string {
  return `${context.config.PUBLIC_URL}/share/${deriveToken(context, linkId)}`;
}

/** Returns the same URL until the link is revoked. */
export async function createShareUrl(
  context: AppContext,
  driverId: string,
  requestId: string,
): Promise<string> {
  const { status } = await getPartyRequest(context, driverId, requestId);
  if (!isActiveJobStatus(status)) {
    throw new ApiError("job_not_active", `Request ${requestId} is ${status}`);
  }

  const id = randomUUID();
  const link = getSingleRow(
    await context.database
      .insert(shareLinks)
      .values({
        id,
        requestId,
        tokenHash: hashToken(deriveToken(context, id)),
        createdAt: context.clock.now(),
      })
      .onConflictDoUpdate({ target: shareLinks.requestId, set: { requestId } })
      .returning(),
  );
  return buildShareUrl(context, link.id);
}

export async function findShareUrl(
  context: AppContext,
  driverId: string,
  requestId: string,
): Promise<string | null> {
  await getPartyRequest(context, driverId, requestId);
  const [link] = await context.database
    .select()
    .from(shareLinks)
    .where(eq(shareLinks.requestId, requestId));
  return link ? buildShareUrl(context, link.id) : null;
}

export async function revokeShareLink(
  context: AppContext,
  driverId: string,
  requestId: string,
): Promise<void> {
  await getPartyRequest(context, driverId, requestId);
  await context.database.delete(shareLinks).where(eq(shareLinks.requestId, requestId));
}
