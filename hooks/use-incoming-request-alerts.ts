import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { IncomingRequest } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { getInvitationKey } from "@/lib/jobs/incoming-requests";
import {
  navigateTo,
  navigationRef,
  resetHistory,
  type RouteName,
} from "@/lib/navigation/navigation";
import { useCurrentJobQuery } from "./use-current-job";
import { useIncomingRequestsQuery } from "./use-incoming-requests";
import { useRealtimeEvent } from "./use-realtime";
import { useServices } from "./use-runtime";
import { useToast } from "./use-toast";

function isScreenOpen(name: RouteName): boolean {
  return navigationRef.getCurrentRoute()?.name === name;
}

/** Sounds once for each new request and instant quote, whether an event or a poll brought it. */
export function useIncomingRequestAlerts(): void {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const showToast = useToast();
  const { data: requests } = useIncomingRequestsQuery();
  const { data: job } = useCurrentJobQuery();
  const presentedKeys = useRef(new Set<string>());

  function openRequest(requestId: string): void {
    // Back must not return to a completed job. A cancellation stays, since it may be unread.
    if (isScreenOpen("ActiveJob") && job?.status !== "cancelled") resetHistory({ name: "Jobs" });
    navigateTo({ name: "IncomingRequest", params: { requestId } });
  }

  const presentRequest = useEffectEvent(({ requestId, offer }: IncomingRequest) => {
    if (!offer) {
      feedback.playAlert();
      if (!isScreenOpen("IncomingRequest")) openRequest(requestId);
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
    if (hadOffer && !isScreenOpen("IncomingRequest")) {
      showToast(t("jobs.incoming.closed.notChosen"));
    }
  });
}
