import { useEffect } from "react";
import { useActiveJob } from "@/hooks/use-current-job";
import { useCurrentJobAlerts } from "@/hooks/use-current-job-alerts";
import { useCurrentJobSync } from "@/hooks/use-current-job-sync";
import { useIncomingRequestAlerts } from "@/hooks/use-incoming-request-alerts";
import { useIncomingRequestSync } from "@/hooks/use-incoming-request-sync";
import { useLocationSharing } from "@/hooks/use-location-sharing";
import { useIsAvailable } from "@/hooks/use-presence";
import { useServices } from "@/hooks/use-runtime";
import { useStatusQueueSync } from "@/hooks/use-status-queue-sync";

/** Runs what a professional needs in order to work, whichever screen is open. */
export function JobSync(): null {
  const { device } = useServices();
  const isAvailable = useIsAvailable();
  const activeJob = useActiveJob();
  const isWorking = isAvailable || activeJob !== undefined;

  useIncomingRequestSync();
  useIncomingRequestAlerts();
  useCurrentJobSync();
  useCurrentJobAlerts();
  useStatusQueueSync();
  useLocationSharing(isWorking);
  useEffect(() => (isWorking ? device.keepScreenAwake() : undefined), [device, isWorking]);
  return null;
}
