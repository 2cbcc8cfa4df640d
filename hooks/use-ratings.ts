import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";
import {
  listRatings,
  type Rating,
  type RatingInput,
  type RatingPage,
  saveRating,
  type ServiceRequest,
} from "@/lib/api/generated";
import { PAGED_QUERY_OPTIONS } from "@/lib/api/query-options";
import { cacheRequest, getRequestKey, REQUEST_LIST_KEY } from "@/lib/requests/request-cache";

/** The ratings that a professional received. Each page also holds the average and distribution. */
export function useRatingsQuery(
  professionalId: string,
): UseInfiniteQueryResult<InfiniteData<RatingPage>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: ["ratings", professionalId],
    queryFn: async ({ pageParam }) =>
      (await listRatings({ path: { id: professionalId }, query: { cursor: pageParam } })).data,
  });
}

/** `onSaved` runs even when the driver has left the screen meanwhile. */
export function useSaveRatingMutation(
  request: ServiceRequest,
  onSaved: () => void,
): UseMutationResult<Rating, Error, RatingInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await saveRating({ path: { id: request.id }, body })).data,
    async onSuccess(rating) {
      // A rating does not raise the request's version, so a response under way would remove it.
      await queryClient.cancelQueries({ queryKey: getRequestKey(request.id) });
      cacheRequest(queryClient, { ...request, rating });
      void queryClient.invalidateQueries({ queryKey: REQUEST_LIST_KEY });
      onSaved();
    },
  });
}
