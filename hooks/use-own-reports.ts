import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  createReport,
  listOwnReports,
  type ProblemReport,
  type ReportInput,
} from "@/lib/api/generated";

const OWN_REPORTS_KEY = "own-reports";

/** A job takes at most 5 reports, so the first page holds them all. */
export function useOwnReportsQuery(requestId: string): UseQueryResult<ProblemReport[]> {
  return useQuery({
    queryKey: [OWN_REPORTS_KEY, requestId],
    queryFn: async () => (await listOwnReports({ query: { requestId } })).data.items,
  });
}

/** `onCreated` runs even when the user has left the screen meanwhile. */
export function useCreateReportMutation(
  requestId: string,
  onCreated: () => void,
): UseMutationResult<ProblemReport, Error, ReportInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await createReport({ path: { id: requestId }, body })).data,
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: [OWN_REPORTS_KEY, requestId] });
      onCreated();
    },
  });
}
