import { useEffect, useEffectEvent } from "react";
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

/** For a screen that shows an outcome and asks nothing more of the driver. */
export function useUnfollowOnMount(requestId: string): void {
  const unfollowRequest = useEffectEvent(useUnfollowRequest(requestId));
  useEffect(() => unfollowRequest(), []);
}
