import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { isInProgress } from "@/lib/jobs/job-status";
import { JOB_POLL_INTERVAL_MS } from "@/lib/jobs/polling";
import { resetHistory } from "@/lib/navigation/navigation";
import { currentJobQuery, useActiveJob, useCurrentJobQuery } from "./use-current-job";
import { JOB_HISTORY_KEY } from "./use-jobs";
import { useIsAvailable } from "./use-presence";
import { useRealtimeEvent } from "./use-realtime";
import { useServices } from "./use-runtime";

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

/** Opens the job at app start, on a hire and on a cancellation; the last two also sound the alert. */
export function useCurrentJobAlerts(): void {
  const { feedback } = useServices();
  const { data: job } = useCurrentJobQuery();
  const [restoredJob] = useState(job);
  const activeJobId = useActiveJob()?.id;
  const cancelledJobId = job?.status === "cancelled" ? job.id : undefined;

  const presentJob = useEffectEvent(() => {
    const isRestored = job?.id === restoredJob?.id && job?.status === restoredJob?.status;
    if (!isRestored && job?.cancelledBy !== "professional") feedback.playAlert();
    resetHistory({ name: "Jobs" }, { name: "ActiveJob" });
  });

  useEffect(() => {
    if (activeJobId ?? cancelledJobId) presentJob();
  }, [activeJobId, cancelledJobId]);
}
