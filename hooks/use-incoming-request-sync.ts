import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { IncomingRequest } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { getDeadline, getInvitationKey } from "@/lib/jobs/incoming-requests";
import { JOB_POLL_INTERVAL_MS } from "@/lib/jobs/polling";
import { navigateTo, navigationRef } from "@/lib/navigation/navigation";
import { getServerTime } from "@/lib/server-clock";
import { useActiveJob } from "./use-current-job";
import {
  clearIncomingRequests,
  incomingRequestsQuery,
  removeIncomingRequest,
  storeIncomingRequest,
  useIncomingRequestsQuery,
} from "./use-incoming-requests";
import { useIsAvailable } from "./use-presence";
import { useRealtimeEvent } from "./use-realtime";
import { useServices } from "./use-runtime";
import { useToast } from "./use-toast";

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

  useEffect(() => {
    if (!isMatchable) void clearIncomingRequests(queryClient);
  }, [queryClient, isMatchable]);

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

/** Sounds once for each new request and instant quote, whether an event or a poll brought it. */
export function useIncomingRequestAlerts(): void {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const showToast = useToast();
  const { data: requests } = useIncomingRequestsQuery();
  const presentedKeys = useRef(new Set<string>());
  const isRequestOpen = (): boolean => navigationRef.getCurrentRoute()?.name === "IncomingRequest";

  const presentRequest = useEffectEvent(({ requestId, offer }: IncomingRequest) => {
    if (!offer) {
      feedback.playAlert();
      if (!isRequestOpen()) navigateTo({ name: "IncomingRequest", params: { requestId } });
    } else if (offer.isInstant) {
      feedback.playAlert();
      showToast(t("jobs.offer.instantSent", { price: formatMoney(offer.priceCents) }));
    }
  });

  useEffect(() => {
    for (const request of requests ?? []) {
      const key = getInvitationKey(request);
      if (!presentedKeys.current.has(key)) presentRequest(request);
      presentedKeys.current.add(key);
    }
  }, [requests]);

  useRealtimeEvent("request:taken", ({ requestId }) => {
    const hadOffer = requests?.some((request) => request.requestId === requestId && request.offer);
    if (hadOffer && !isRequestOpen()) showToast(t("jobs.incoming.closed.notChosen"));
  });
}
