import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  cancelJob,
  type CloseJobInput,
  closeStalledJob,
  type Earnings,
  getEarnings,
  getJob,
  type Job,
  listJobs,
  type ListJobsResponse,
} from "@/lib/api/generated";
import { PAGED_QUERY_OPTIONS, PERSISTED_QUERY_OPTIONS } from "@/lib/api/query-options";
import { updateCurrentJob } from "./use-current-job";
import { useStatusQueue } from "./use-status-queue";

/** The prefix of every query that changes when a job ends. */
export const JOB_HISTORY_KEY = "job-history";

export function useEarningsQuery(): UseQueryResult<Earnings> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [JOB_HISTORY_KEY, "earnings"],
    queryFn: async () => (await getEarnings()).data,
  });
}

export function useEndedJobsQuery(): UseInfiniteQueryResult<InfiniteData<ListJobsResponse>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [JOB_HISTORY_KEY, "list"],
    queryFn: async ({ pageParam }) => (await listJobs({ query: { cursor: pageParam } })).data,
  });
}

export function useJobQuery(id: string): UseQueryResult<Job> {
  return useQuery({
    queryKey: [JOB_HISTORY_KEY, "detail", id],
    queryFn: async () => (await getJob({ path: { id } })).data,
  });
}

/** `onCancelled` runs even though the cancellation unmounts the calling component. */
export function useCancelJobMutation(
  id: string,
  { onCancelled }: { onCancelled(): void },
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  const { removeChanges } = useStatusQueue();
  return useMutation({
    mutationFn: () => cancelJob({ path: { id } }),
    async onSuccess() {
      onCancelled();
      removeChanges(({ requestId }) => requestId === id);
      await updateCurrentJob(queryClient, () => null);
    },
  });
}

export function useCloseStalledJobMutation(
  id: string,
): UseMutationResult<Job, Error, CloseJobInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await closeStalledJob({ path: { id }, body })).data,
    onSuccess: (closedJob) => updateCurrentJob(queryClient, () => closedJob),
  });
}
