import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useFollowedRequestId } from "@/hooks/use-followed-request";
import { useOfferEvents } from "@/hooks/use-offers";
import { useActiveRequestQuery, useRequestStatusEvents } from "@/hooks/use-requests";
import { useToast } from "@/hooks/use-toast";
import { usePingEvents } from "@/hooks/use-tracking";
import { navigationRef, resetHistory } from "@/lib/navigation/navigation";
import { describeNewOffer } from "@/lib/requests/describe-offer";
import { isJobActive } from "@/lib/requests/request-state";

function isRequestOnScreen(requestId: string): boolean {
  const params: object = navigationRef.getCurrentRoute()?.params ?? {};
  return "requestId" in params && params.requestId === requestId;
}

/** Opens the request at the app's start, when it becomes active and when it ends. */
function useRequestNavigation(): void {
  const activeId = useActiveRequestQuery().data?.id;
  const [followedId, setFollowedId] = useFollowedRequestId();

  useEffect(() => {
    if (activeId) setFollowedId(activeId);
    const requestId = activeId ?? followedId;
    if (requestId && !isRequestOnScreen(requestId)) {
      resetHistory({ name: "Request" }, { name: "RequestProgress", params: { requestId } });
    }
  }, [activeId, followedId, setFollowedId]);
}

/** Keeps the driver's active request current, whichever screen is open. */
export function RequestSync(): null {
  const { t } = useTranslation();
  const showToast = useToast();

  useRequestNavigation();
  usePingEvents();
  useOfferEvents((offer) => {
    if (!isRequestOnScreen(offer.requestId)) showToast(describeNewOffer(offer));
  });
  useRequestStatusEvents((status, previous) => {
    if (isRequestOnScreen(previous.id)) return;
    if (isJobActive(status)) {
      showToast(t("activity.statusChanged", { status: t(`catalog.statuses.${status}`) }));
    } else if (status === "searching" && isJobActive(previous.status)) {
      showToast(t("offers.restarted"));
    }
  });
  return null;
}
