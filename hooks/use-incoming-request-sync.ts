import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { getDeadline } from "@/lib/jobs/incoming-requests";
import { JOB_POLL_INTERVAL_MS } from "@/lib/jobs/polling";
import { getServerTime } from "@/lib/server-clock";
import { useActiveJob } from "./use-current-job";
import {
  clearIncomingRequests,
  incomingRequestsQuery,
  removeIncomingRequest,
  storeIncomingRequest,
} from "./use-incoming-requests";
import { useIsAvailable } from "./use-presence";
import { useRealtimeEvent } from "./use-realtime";

/** Keeps the incoming requests equal to the server's, which has none while offline or on a job. */
export function useIncomingRequestSync(): void {
  const queryClient = useQueryClient();
  const activeJob = useActiveJob();
  const isMatchable = useIsAvailable() && !activeJob;
  const { data: requests } = useQuery({
    ...incomingRequestsQuery,
    enabled: isMatchable,
    refetchInterval: JOB_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });

  useRealtimeEvent(
    "request:incoming",
    (request) => void storeIncomingRequest(queryClient, request),
  );
  useRealtimeEvent(
    "request:taken",
    ({ requestId }) => void removeIncomingRequest(queryClient, requestId),
  );

  // It follows the list too, since the response to Accept can arrive after the hire.
  const needsClearing = !isMatchable && requests?.length !== 0;
  useEffect(() => {
    if (needsClearing) void clearIncomingRequests(queryClient);
  }, [queryClient, needsClearing]);

  // The server sends no event at the end of a countdown.
  useEffect(() => {
    const timers = requests?.map((request) =>
      setTimeout(
        () => removeIncomingRequest(queryClient, request.requestId),
        Date.parse(getDeadline(request)) - getServerTime(),
      ),
    );
    return () => timers?.forEach((timer) => clearTimeout(timer));
  }, [queryClient, requests]);
}
