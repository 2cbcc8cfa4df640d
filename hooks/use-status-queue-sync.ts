import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { SECOND_MS } from "@/constants/time";
import type { AppErrorCode } from "@/lib/api/errors";
import { isRetryableError, sendStatusChange } from "@/lib/jobs/client-events";
import { applyStatusChange, type StatusChange } from "@/lib/jobs/job-status";
import { currentJobQuery, updateCurrentJob } from "./use-current-job";
import { useIsOnline } from "./use-is-online";
import { useServices } from "./use-runtime";
import { useStatusQueue } from "./use-status-queue";
import { useToast } from "./use-toast";

export const STATUS_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Sends the queued status changes one at a time. Each leaves the queue once the server has answered it. */
export function useStatusQueueSync(): void {
  const { t } = useTranslation();
  const { realtime } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { changes, removeChanges } = useStatusQueue();
  const oldestChange = changes.at(0);

  const settleChange = useEffectEvent(
    async (change: StatusChange, errorCode: AppErrorCode | null) => {
      if (errorCode) {
        removeChanges(({ requestId }) => requestId === change.requestId);
        showToast(
          t(errorCode === "job_not_active" ? "jobs.queue.cancelled" : "jobs.queue.rejected"),
        );
      } else {
        await updateCurrentJob(queryClient, (job) => applyStatusChange(job, change));
        removeChanges((queuedChange) => queuedChange === change);
      }
      await queryClient.invalidateQueries(currentJobQuery);
    },
  );

  useEffect(() => {
    if (!oldestChange || !isOnline) return undefined;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendChange(change: StatusChange): Promise<void> {
      const errorCode = await sendStatusChange(realtime, change);
      if (isCancelled) return;
      if (errorCode && isRetryableError(errorCode)) {
        retryTimer = setTimeout(() => sendChange(change), STATUS_RETRY_DELAY_MS);
      } else {
        await settleChange(change, errorCode);
      }
    }

    void sendChange(oldestChange);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [realtime, oldestChange, isOnline]);
}
