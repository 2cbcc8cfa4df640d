import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { useUnfollowFinishedRequest } from "@/hooks/use-followed-request";
import { useRequestQuery } from "@/hooks/use-requests";
import { canRate, isJobActive } from "@/lib/requests/request-state";
import { getServerTime } from "@/lib/server-clock";
import { CancelledScreen } from "./cancelled-screen";
import { ExpiredScreen } from "./expired-screen";
import { OffersScreen } from "./offers-screen";
import { RateScreen } from "./rate-screen";
import { RequestDetailView } from "./request-detail-screen";
import { TrackingScreen } from "./tracking-screen";

export function RequestProgressScreen({ requestId }: ScreenProps<"RequestProgress">): ReactElement {
  const requestQuery = useRequestQuery(requestId);
  const request = requestQuery.data;
  useUnfollowFinishedRequest(request);

  if (request?.status === "searching") return <OffersScreen request={request} />;
  if (request?.status === "expired") return <ExpiredScreen request={request} />;
  if (request?.status === "cancelled") return <CancelledScreen request={request} />;
  if (request && isJobActive(request.status)) return <TrackingScreen request={request} />;
  if (request && canRate(request, getServerTime())) return <RateScreen request={request} />;
  // The rating is final, or the request has not loaded; the detail view draws both cases.
  return <RequestDetailView query={requestQuery} />;
}
