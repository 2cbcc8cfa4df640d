import { and, eq, isNull } from "drizzle-orm";
import type { AppContext } from "../context";
import { DAY_MS } from "../core/clock";
import type { Coordinates } from "../core/coordinates";
import { hashToken } from "../core/hashing";
import type { Service } from "../professionals/catalog";
import { findProfileSummary } from "../professionals/profiles";
import { ACTIVE_REQUEST_STATUSES, type RequestStatus } from "../requests/state-machine";
import { type RequestRow, requests } from "../requests/tables";
import { findTracking } from "../tracking/tracking";
import { users } from "../users/tables";
import { shareLinks } from "./tables";

/** How long a link still shows the outcome after its request ends. */
export const ENDED_LINK_LIFETIME_MS = DAY_MS;

/** Everything that the holder of a link may see. */
export interface SharedJob {
  service: Service;
  status: RequestStatus;
  etaMin: number | null;
  company: { legalName: string; truckPlate: string } | null;
  position: (Coordinates & { ageMs: number }) | null;
}

function isLinkExpired({ status, statusChangedAt }: RequestRow, nowMs: number): boolean {
  return (
    !ACTIVE_REQUEST_STATUSES.includes(status) &&
    nowMs - statusChangedAt.getTime() >= ENDED_LINK_LIFETIME_MS
  );
}

export async function findSharedJob(context: AppContext, token: string): Promise<SharedJob | null> {
  const nowMs = context.clock.now().getTime();
  const [link] = await context.database
    .select({ request: requests })
    .from(shareLinks)
    .innerJoin(requests, eq(requests.id, shareLinks.requestId))
    .innerJoin(users, eq(users.id, requests.driverId))
    .where(and(eq(shareLinks.tokenHash, hashToken(token)), isNull(users.deletionRequestedAt)));
  if (!link || isLinkExpired(link.request, nowMs)) return null;

  const { service, status, professionalId } = link.request;
  const profile = professionalId ? await findProfileSummary(context, professionalId) : null;
  const tracking = await findTracking(context, link.request);
  return {
    service,
    status,
    etaMin: tracking?.etaMin ?? null,
    company: profile && { legalName: profile.legalName, truckPlate: profile.truckPlate },
    position: tracking && {
      lat: tracking.lat,
      lng: tracking.lng,
      ageMs: Math.max(0, nowMs - tracking.at.getTime()),
    },
  };
}
