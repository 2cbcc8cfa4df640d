import { useEffect, useEffectEvent, useState } from "react";
import { resetHistory } from "@/lib/navigation/navigation";
import { useActiveJob, useCurrentJobQuery } from "./use-current-job";
import { useServices } from "./use-runtime";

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
