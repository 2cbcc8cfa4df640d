import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { isInProgress } from "@/lib/jobs/job-status";
import { JOB_POLL_INTERVAL_MS } from "@/lib/jobs/polling";
import { currentJobQuery } from "./use-current-job";
import { JOB_HISTORY_KEY } from "./use-jobs";
import { useIsAvailable } from "./use-presence";
import { useRealtimeEvent } from "./use-realtime";

/** Keeps the current job and the history equal to the server's. */
export function useCurrentJobSync(): void {
  const queryClient = useQueryClient();
  const isAvailable = useIsAvailable();
  const { data: job } = useQuery({
    ...currentJobQuery,
    refetchInterval: ({ state }) =>
      (isAvailable || isInProgress(state.data)) && JOB_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });

  useRealtimeEvent("request:status", () => void queryClient.invalidateQueries(currentJobQuery));
  useRealtimeEvent("job:cancelled", () => void queryClient.invalidateQueries(currentJobQuery));

  const endedJobId = isInProgress(job) ? undefined : job?.id;
  useEffect(() => {
    if (endedJobId) void queryClient.invalidateQueries({ queryKey: [JOB_HISTORY_KEY] });
  }, [queryClient, endedJobId]);
}
