import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { calculateEtaMinutes } from "../matching/quotes";
import { isActiveJobStatus } from "../requests/state-machine";
import type { RequestRow } from "../requests/tables";
import { findLastPing } from "./location-pings";
import type { Tracking } from "./schemas";

export type TrackedJob = Pick<RequestRow, "id" | "driverId" | "status" | "pickup" | "dropoff">;

function getDestination({ status, pickup, dropoff }: TrackedJob): Coordinates | null {
  if (status === "arrived") return null;
  return status === "in_service" ? dropoff : pickup;
}

export async function buildTracking(
  { routeCalculator }: AppContext,
  job: TrackedJob,
  { position, at }: { position: Coordinates; at: Date },
): Promise<Tracking> {
  const destination = getDestination(job);
  const route = destination && (await routeCalculator.calculateRoute(position, destination));
  return { ...position, at, route, etaMin: route && calculateEtaMinutes(route.distanceKm) };
}

/** Returns null unless `request` is an active job. */
export async function findTracking(
  context: AppContext,
  request: RequestRow,
): Promise<Tracking | null> {
  if (!isActiveJobStatus(request.status)) return null;
  const ping = await findLastPing(context, request.id);
  return ping ? buildTracking(context, request, ping) : null;
}
