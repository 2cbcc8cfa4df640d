import { useEffect } from "react";
import type { ServiceRequest } from "@/lib/api/generated";
import { isFinished } from "@/lib/requests/request-state";
import { useStoredState } from "./use-stored-value";

/**
 * The id of the request that the app opens at its start. It is kept after the request ends, until
 * the driver has seen the outcome, so that a job completed with the app closed still gets its rating.
 */
export function useFollowedRequestId(): ReturnType<typeof useStoredState<string>> {
  return useStoredState<string>("followed-request-id");
}

/** Returns the function that stops following `requestId`. */
export function useUnfollowRequest(requestId: string): () => void {
  const [followedId, setFollowedId] = useFollowedRequestId();
  return () => {
    if (followedId === requestId) setFollowedId(undefined);
  };
}

/** Stops following a shown request once it has ended and asks nothing more of the driver. */
export function useUnfollowFinishedRequest(request: ServiceRequest | undefined): void {
  const [followedId, setFollowedId] = useFollowedRequestId();
  const shouldUnfollow = request !== undefined && request.id === followedId && isFinished(request);
  useEffect(() => {
    if (shouldUnfollow) setFollowedId(undefined);
  }, [shouldUnfollow, setFollowedId]);
}
