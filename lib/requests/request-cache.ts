import type { QueryClient } from "@tanstack/react-query";
import type { ServerEvents, ServiceRequest } from "@/lib/api/generated";
import { isJobActive, isRequestActive, mergeRequest, selectLatestTracking } from "./request-state";

type LocationEvent = ServerEvents["pro:location"];

export const ACTIVE_REQUEST_KEY = ["active-request"];
export const REQUEST_LIST_KEY = ["requests"];
/** Apart from the request, so that a ping renders only the components that show the position. */
export const LAST_PING_KEY = ["last-ping"];

export function getRequestKey(requestId: string): string[] {
  return ["request", requestId];
}

export function getCachedActiveRequest(queryClient: QueryClient): ServiceRequest | null {
  return queryClient.getQueryData<ServiceRequest | null>(ACTIVE_REQUEST_KEY) ?? null;
}

/** Only the active request is persisted, so after a restart it is the only source. */
export function getCachedRequest(
  queryClient: QueryClient,
  requestId: string,
): ServiceRequest | undefined {
  const activeRequest = getCachedActiveRequest(queryClient);
  return activeRequest?.id === requestId
    ? activeRequest
    : queryClient.getQueryData(getRequestKey(requestId));
}

/** Writes `received` to every query that shows it, and returns the request as it is now cached. */
export function cacheRequest(queryClient: QueryClient, received: ServiceRequest): ServiceRequest {
  const cached = getCachedRequest(queryClient, received.id);
  const request = mergeRequest(cached, received);
  queryClient.setQueryData(getRequestKey(request.id), request);

  const isActive = isRequestActive(request.status);
  if (isActive || getCachedActiveRequest(queryClient)?.id === request.id) {
    queryClient.setQueryData(ACTIVE_REQUEST_KEY, isActive ? request : null);
    const isSameJob = isActive && request.hiredOfferId === cached?.hiredOfferId;
    if (!isSameJob) queryClient.setQueryData(LAST_PING_KEY, null);
    if (request.version !== cached?.version) {
      void queryClient.invalidateQueries({ queryKey: REQUEST_LIST_KEY });
    }
  }
  return request;
}

/** Ignores a ping that is older than the cached one, or that is not of the active job. */
export function cachePing(queryClient: QueryClient, { requestId, ...ping }: LocationEvent): void {
  const request = getCachedActiveRequest(queryClient);
  if (request?.id !== requestId || !isJobActive(request.status)) return;
  queryClient.setQueryData<ServiceRequest["tracking"]>(LAST_PING_KEY, (cached = null) =>
    selectLatestTracking(cached, ping),
  );
}
