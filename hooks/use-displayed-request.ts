import { useState } from "react";
import type { IncomingRequest } from "@/lib/api/generated";
import { isUnanswered } from "@/lib/jobs/incoming-requests";

interface DisplayedRequest {
  request: IncomingRequest | undefined;
  /** The request has left the list: it expired, or the search ended. */
  isClosed: boolean;
  /** The other unanswered requests, starting with those after the displayed one. */
  nextRequests: IncomingRequest[];
  displayRequest(request: IncomingRequest): void;
}

/** Keeps one request on display whatever happens to the list, so that none is swapped under a finger. */
export function useDisplayedRequest(
  requests: IncomingRequest[],
  initialId?: string,
): DisplayedRequest {
  const [request, displayRequest] = useState<IncomingRequest>();
  const initialRequest =
    requests.find(({ requestId }) => requestId === initialId) ?? requests.find(isUnanswered);
  const displayedId = (request ?? initialRequest)?.requestId;
  const index = requests.findIndex(({ requestId }) => requestId === displayedId);
  const listedRequest = requests[index];
  if (listedRequest && listedRequest !== request) displayRequest(listedRequest);

  const otherRequests = listedRequest
    ? [...requests.slice(index + 1), ...requests.slice(0, index)]
    : requests;
  return {
    request,
    isClosed: !listedRequest,
    nextRequests: otherRequests.filter(isUnanswered),
    displayRequest,
  };
}
