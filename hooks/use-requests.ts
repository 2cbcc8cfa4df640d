import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { SECOND_MS } from "@/constants/time";
import {
  cancelRequest,
  type CloseJobInput,
  closeStalledRequest,
  getActiveRequest,
  getRequest,
  listRequests,
  type ListRequestsResponse,
  type RequestStatus,
  retryRequest,
  type ServiceRequest,
} from "@/lib/api/generated";
import { PAGED_QUERY_OPTIONS, PERSISTED_QUERY_OPTIONS } from "@/lib/api/query-options";
import {
  ACTIVE_REQUEST_KEY,
  cacheRequest,
  getCachedActiveRequest,
  getCachedRequest,
  getRequestKey,
  REQUEST_LIST_KEY,
} from "@/lib/requests/request-cache";
import { useRealtimeEvent } from "./use-realtime";

/** Polling recovers what a lost socket event carried. */
export const REQUEST_POLL_INTERVAL_MS = 8 * SECOND_MS;

async function fetchRequest(
  queryClient: QueryClient,
  id: string,
  signal: AbortSignal,
): Promise<ServiceRequest> {
  return cacheRequest(queryClient, (await getRequest({ path: { id }, signal })).data);
}

async function fetchActiveRequest(
  queryClient: QueryClient,
  signal: AbortSignal,
): Promise<ServiceRequest | null> {
  const { request } = (await getActiveRequest({ signal })).data;
  const cached = getCachedActiveRequest(queryClient);
  // The cached request has ended or is newer than this response; its own route says which.
  if (cached && cached.id !== request?.id) await fetchRequest(queryClient, cached.id, signal);
  if (request) cacheRequest(queryClient, request);
  return getCachedActiveRequest(queryClient);
}

/** The driver's request from `searching` through `in_service`, or null. */
export function useActiveRequestQuery(): UseQueryResult<ServiceRequest | null> {
  return useQuery({
    queryKey: ACTIVE_REQUEST_KEY,
    queryFn: ({ client, signal }) => fetchActiveRequest(client, signal),
    refetchInterval: ({ state }) => (state.data ? REQUEST_POLL_INTERVAL_MS : false),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useRequestQuery(requestId: string): UseQueryResult<ServiceRequest> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getRequestKey(requestId),
    queryFn: ({ signal }) => fetchRequest(queryClient, requestId, signal),
    initialData: () => getCachedRequest(queryClient, requestId),
    initialDataUpdatedAt: () => queryClient.getQueryState(ACTIVE_REQUEST_KEY)?.dataUpdatedAt,
  });
}

export function useRequestListQuery(): UseInfiniteQueryResult<InfiniteData<ListRequestsResponse>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: REQUEST_LIST_KEY,
    queryFn: async ({ pageParam }) => (await listRequests({ query: { cursor: pageParam } })).data,
  });
}

/** Refetches for each status event that is newer than the cache. A new request is not a change. */
export function useRequestStatusEvents(
  onChange: (status: RequestStatus, previous: ServiceRequest) => void,
): void {
  const queryClient = useQueryClient();
  useRealtimeEvent("request:status", (event) => {
    const cached = getCachedRequest(queryClient, event.requestId);
    if (cached && cached.version >= event.version) return;
    void queryClient.invalidateQueries({ queryKey: ACTIVE_REQUEST_KEY });
    if (cached) onChange(event.status, cached);
  });
}

/** A call that returns the changed request. A failure refetches: the change may have been applied. */
export function useRequestMutation<Variables = void>(
  sendChange: (variables: Variables) => Promise<{ data: ServiceRequest }>,
  onSuccess?: (request: ServiceRequest) => void,
): UseMutationResult<ServiceRequest, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables) => cacheRequest(queryClient, (await sendChange(variables)).data),
    onSuccess,
    onError: () => void queryClient.invalidateQueries({ queryKey: ACTIVE_REQUEST_KEY }),
  });
}

export function useCancelRequestMutation(
  id: string,
): UseMutationResult<ServiceRequest, Error, void> {
  return useRequestMutation(() => cancelRequest({ path: { id } }));
}

export function useRetryRequestMutation(
  id: string,
): UseMutationResult<ServiceRequest, Error, number> {
  return useRequestMutation((radiusKm: number) =>
    retryRequest({ path: { id }, body: { radiusKm } }),
  );
}

export function useCloseRequestMutation(
  id: string,
): UseMutationResult<ServiceRequest, Error, CloseJobInput> {
  return useRequestMutation((body: CloseJobInput) => closeStalledRequest({ path: { id }, body }));
}
