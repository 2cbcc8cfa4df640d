import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

/** The first part of the key of every query for applications, reports and users. None is persisted. */
export const REVIEW_KEY = "review";

/**
 * Sends a reviewer's decision and stores the response at `recordKey`. It refetches after a failure
 * too, since the usual cause is that another reviewer acted first.
 */
export function useReviewMutation<Data, Body>(
  sendDecision: (body: Body) => Promise<{ data: Data }>,
  recordKey?: QueryKey,
): UseMutationResult<Data, Error, Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await sendDecision(body)).data,
    onSuccess(record) {
      if (recordKey) queryClient.setQueryData(recordKey, record);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [REVIEW_KEY] }),
  });
}
