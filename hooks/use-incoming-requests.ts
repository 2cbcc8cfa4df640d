import {
  type QueryClient,
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  acceptIncomingRequest,
  declineIncomingRequest,
  type IncomingRequest,
  listIncomingRequests,
  type SentOffer,
} from "@/lib/api/generated";
import { upsertRequest } from "@/lib/jobs/incoming-requests";

export const incomingRequestsQuery = queryOptions({
  queryKey: ["incoming-requests"],
  queryFn: async () => (await listIncomingRequests()).data.items,
});

/** Also discards a fetch that is under way, whose response would be older than the update. */
async function updateRequests(
  queryClient: QueryClient,
  update: (requests: IncomingRequest[]) => IncomingRequest[],
): Promise<void> {
  await queryClient.cancelQueries(incomingRequestsQuery);
  queryClient.setQueryData(incomingRequestsQuery.queryKey, (requests = []) => update(requests));
}

export function storeIncomingRequest(
  queryClient: QueryClient,
  request: IncomingRequest,
): Promise<void> {
  return updateRequests(queryClient, (requests) => upsertRequest(requests, request));
}

export function removeIncomingRequest(queryClient: QueryClient, id: string): Promise<void> {
  return updateRequests(queryClient, (requests) =>
    requests.filter(({ requestId }) => requestId !== id),
  );
}

export function clearIncomingRequests(queryClient: QueryClient): Promise<void> {
  return updateRequests(queryClient, () => []);
}

/** The requests that await an answer or hold this professional's offer, oldest first. */
export function useIncomingRequestsQuery(): UseQueryResult<IncomingRequest[]> {
  // useIncomingRequestSync does the fetching.
  return useQuery({ ...incomingRequestsQuery, enabled: false });
}

/** Accepting again returns the same offer, so a retry after a lost response is safe. */
export function useAcceptRequestMutation(
  request: IncomingRequest,
): UseMutationResult<SentOffer, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await acceptIncomingRequest({ path: { id: request.requestId } })).data,
    onSuccess: (offer) => storeIncomingRequest(queryClient, { ...request, offer }),
    onError: () => void queryClient.invalidateQueries(incomingRequestsQuery),
  });
}

/** Also withdraws a sent offer. `onDeclined` runs before the request leaves the list. */
export function useDeclineRequestMutation(
  id: string,
  { onDeclined }: { onDeclined?(): void },
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => declineIncomingRequest({ path: { id } }),
    async onSuccess() {
      onDeclined?.();
      await removeIncomingRequest(queryClient, id);
    },
    onError: () => void queryClient.invalidateQueries(incomingRequestsQuery),
  });
}
