import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import type { ServiceRequest, Tracking } from "@/lib/api/generated";
import { PERSISTED_QUERY_OPTIONS } from "@/lib/api/query-options";
import { cachePing, LAST_PING_KEY } from "@/lib/requests/request-cache";
import { selectLatestTracking } from "@/lib/requests/request-state";
import { useRealtimeEvent } from "./use-realtime";

/** The professional's latest position. Each ping renders the calling component. */
export function useTracking(request: ServiceRequest): Tracking | null {
  const { data: lastPing = null } = useQuery<Tracking | null>({
    queryKey: LAST_PING_KEY,
    queryFn: skipToken,
    ...PERSISTED_QUERY_OPTIONS,
  });
  return selectLatestTracking(lastPing, request.tracking);
}

export function usePingEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent("pro:location", (event) => cachePing(queryClient, event));
}
