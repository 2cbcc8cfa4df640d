import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  closeJobAsReviewer,
  getUserDetail,
  reinstateUser,
  type ReviewedJob,
  type ReviewReasonInput,
  searchUsers,
  type SearchUsersResponse,
  suspendUser,
  type UserDetail,
} from "@/lib/api/generated";
import { PAGED_QUERY_OPTIONS } from "@/lib/api/query-options";
import type { SuspensionAction } from "@/lib/review/suspension";
import { useLastResult } from "./use-last-result";
import { REVIEW_KEY, useReviewMutation } from "./use-review-mutation";

const getUserKey = (id: string): string[] => [REVIEW_KEY, "user", id];

/** An empty `searchText` lists the newest users. */
export function useUserSearchQuery(
  searchText: string,
): UseInfiniteQueryResult<InfiniteData<SearchUsersResponse>> {
  const query = useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [REVIEW_KEY, "users", searchText],
    queryFn: async ({ pageParam, signal }) =>
      (await searchUsers({ query: { query: searchText || undefined, cursor: pageParam }, signal }))
        .data,
  });
  return useLastResult(query);
}

export function useUserDetailQuery(id: string): UseQueryResult<UserDetail> {
  return useQuery({
    queryKey: getUserKey(id),
    queryFn: async () => (await getUserDetail({ path: { id } })).data,
  });
}

export function useSuspensionMutation(
  id: string,
  action: SuspensionAction,
): UseMutationResult<UserDetail, Error, ReviewReasonInput> {
  const sendDecision = action === "suspend" ? suspendUser<true> : reinstateUser<true>;
  return useReviewMutation((body) => sendDecision({ path: { id }, body }), getUserKey(id));
}

export function useCloseJobAsReviewerMutation(
  id: string,
): UseMutationResult<ReviewedJob, Error, ReviewReasonInput> {
  return useReviewMutation((body) => closeJobAsReviewer<true>({ path: { id }, body }));
}
