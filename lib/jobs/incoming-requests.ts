import type { IncomingRequest } from "@/lib/api/generated";

export function isUnanswered(request: IncomingRequest): boolean {
  return request.offer === null;
}

/** The end of the countdown, or of the driver's search once an offer is sent. */
export function getDeadline(request: IncomingRequest): string {
  return request.offer ? request.searchExpiresAt : request.expiresAt;
}

/** A repeated search invites the professional again under the same requestId. */
export function getInvitationKey({ requestId, notifiedAt }: IncomingRequest): string {
  return `${requestId}:${notifiedAt}`;
}

export function upsertRequest(
  requests: IncomingRequest[],
  request: IncomingRequest,
): IncomingRequest[] {
  const isSameRequest = ({ requestId }: IncomingRequest): boolean =>
    requestId === request.requestId;
  return requests.some(isSameRequest)
    ? requests.map((existing) => (isSameRequest(existing) ? request : existing))
    : [...requests, request];
}
