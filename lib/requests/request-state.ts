import type {
  RequestStatus,
  RequestSummary,
  ServiceRequest,
  TimelineEntry,
  Tracking,
} from "@/lib/api/generated";

const ACTIVE_JOB_STATUSES: RequestStatus[] = ["hired", "en_route", "arrived", "in_service"];
const CANCELLABLE_STATUSES: RequestStatus[] = ["searching", "hired", "en_route"];

export function isJobActive(status: RequestStatus): boolean {
  return ACTIVE_JOB_STATUSES.includes(status);
}

export function isRequestActive(status: RequestStatus): boolean {
  return status === "searching" || isJobActive(status);
}

export function isCancellable(status: RequestStatus): boolean {
  return CANCELLABLE_STATUSES.includes(status);
}

/** Whether `entry` records that the hired professional cancelled. */
export function isSearchRestart(entry: TimelineEntry | undefined): boolean {
  return entry?.status === "searching" && entry.actorRole === "professional";
}

/** Returns `received` when both have the same time. */
export function selectLatestTracking(
  cached: Tracking | null,
  received: Tracking | null,
): Tracking | null {
  if (!cached || !received) return received ?? cached;
  return Date.parse(cached.at) > Date.parse(received.at) ? cached : received;
}

/** Responses can arrive out of order, so `received` replaces only what is not newer in `cached`. */
export function mergeRequest(
  cached: ServiceRequest | undefined,
  received: ServiceRequest,
): ServiceRequest {
  if (!cached || received.version > cached.version) return received;
  if (received.version < cached.version) return cached;
  return { ...received, tracking: selectLatestTracking(cached.tracking, received.tracking) };
}

/** Whether the driver can give or edit a rating at `time`, in epoch milliseconds. */
export function canRate({ status, rating }: RequestSummary, time: number): boolean {
  return status === "completed" && (!rating || time < Date.parse(rating.editableUntil));
}

export function isAwaitingRating({ status, rating }: RequestSummary): boolean {
  return status === "completed" && !rating;
}

export function isFinished(request: RequestSummary): boolean {
  return !isRequestActive(request.status) && !isAwaitingRating(request);
}
