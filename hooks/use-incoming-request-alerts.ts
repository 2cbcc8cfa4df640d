import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { IncomingRequest } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { getInvitationKey } from "@/lib/jobs/incoming-requests";
import { navigateTo, navigationRef } from "@/lib/navigation/navigation";
import { useIncomingRequestsQuery } from "./use-incoming-requests";
import { useRealtimeEvent } from "./use-realtime";
import { useServices } from "./use-runtime";
import { useToast } from "./use-toast";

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
