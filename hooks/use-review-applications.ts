import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  type ApplicationDetail,
  approveApplication,
  getApplication,
  listApplications,
  type ListApplicationsResponse,
  rejectApplication,
  type ReviewedProfile,
  type ReviewReasonInput,
} from "@/lib/api/generated";
import { PAGED_QUERY_OPTIONS } from "@/lib/api/query-options";
import { REVIEW_KEY, useReviewMutation } from "./use-review-mutation";

const getApplicationKey = (id: string): string[] => [REVIEW_KEY, "application", id];

export function useApplicationQueueQuery(): UseInfiniteQueryResult<
  InfiniteData<ListApplicationsResponse>
> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [REVIEW_KEY, "applications"],
    queryFn: async ({ pageParam }) =>
      (await listApplications({ query: { cursor: pageParam } })).data,
  });
}

export function useApplicationQuery(id: string): UseQueryResult<ApplicationDetail> {
  return useQuery({
    queryKey: getApplicationKey(id),
    queryFn: async () => (await getApplication({ path: { id } })).data,
  });
}

export function useApproveApplicationMutation({
  id,
  version,
}: ReviewedProfile): UseMutationResult<ApplicationDetail, Error, void> {
  return useReviewMutation(
    () => approveApplication<true>({ path: { id }, body: { version } }),
    getApplicationKey(id),
  );
}

export function useRejectApplicationMutation({
  id,
  version,
}: ReviewedProfile): UseMutationResult<ApplicationDetail, Error, ReviewReasonInput> {
  return useReviewMutation(
    ({ reason }) => rejectApplication<true>({ path: { id }, body: { version, reason } }),
    getApplicationKey(id),
  );
}
