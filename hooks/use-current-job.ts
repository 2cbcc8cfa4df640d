import {
  type QueryClient,
  type QueryFunctionContext,
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { getErrorCode } from "@/lib/api/errors";
import { getActiveJob, getJob, type Job } from "@/lib/api/generated";
import { PERSISTED_QUERY_OPTIONS } from "@/lib/api/query-options";
import { applyStatusChange, isInProgress } from "@/lib/jobs/job-status";
import { useStatusQueue } from "./use-status-queue";

async function fetchCurrentJob({ client, queryKey }: QueryFunctionContext): Promise<Job | null> {
  const { job: activeJob } = (await getActiveJob()).data;
  if (activeJob) return activeJob;

  // Read after the call, since the outcome may have been dismissed during it.
  const cachedJob = client.getQueryData<Job | null>(queryKey) ?? null;
  if (!cachedJob || !isInProgress(cachedJob)) return cachedJob;

  try {
    return (await getJob({ path: { id: cachedJob.id } })).data;
  } catch (error) {
    // A job that went back to searching no longer belongs to this professional.
    if (getErrorCode(error) === "not_found") return null;
    throw error;
  }
}

/** The active job. Once it ends it stays the current job, until the professional has seen the outcome. */
export const currentJobQuery = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ["current-job"],
  queryFn: fetchCurrentJob,
});

/** Also discards a fetch that is under way, whose response would be older than the update. */
export async function updateCurrentJob(
  queryClient: QueryClient,
  update: (job: Job) => Job | null,
): Promise<void> {
  await queryClient.cancelQueries(currentJobQuery);
  queryClient.setQueryData(currentJobQuery.queryKey, (job) => job && update(job));
}

/** The current job with the queued status changes applied, so that a tap shows at once. */
export function useCurrentJobQuery(): UseQueryResult<Job | null> {
  const { changes } = useStatusQueue();
  return useQuery({
    ...currentJobQuery,
    select: (job) => job && changes.reduce(applyStatusChange, job),
  });
}

export function useActiveJob(): Job | undefined {
  const { data: job } = useCurrentJobQuery();
  return job && isInProgress(job) ? job : undefined;
}

/** A job whose completion is still queued is kept, since the server has it as active. */
export function useDismissEndedJob(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => updateCurrentJob(queryClient, (job) => (isInProgress(job) ? job : null));
}
