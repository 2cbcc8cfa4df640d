import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  getReportDetail,
  listReports,
  type ListReportsResponse,
  type ReportDetail,
  type ResolutionInput,
  resolveReport,
} from "@/lib/api/generated";
import { PAGED_QUERY_OPTIONS } from "@/lib/api/query-options";
import { REVIEW_KEY, useReviewMutation } from "./use-review-mutation";

export type ReportStatus = "open" | "resolved";

const getReportKey = (id: string): string[] => [REVIEW_KEY, "report", id];

export function useReportsQuery(
  status: ReportStatus,
): UseInfiniteQueryResult<InfiniteData<ListReportsResponse>> {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [REVIEW_KEY, "reports", status],
    queryFn: async ({ pageParam }) =>
      (await listReports({ query: { status, cursor: pageParam } })).data,
  });
}

export function useReportQuery(id: string): UseQueryResult<ReportDetail> {
  return useQuery({
    queryKey: getReportKey(id),
    queryFn: async () => (await getReportDetail({ path: { id } })).data,
  });
}

export function useResolveReportMutation(
  id: string,
): UseMutationResult<ReportDetail, Error, ResolutionInput> {
  return useReviewMutation((body) => resolveReport<true>({ path: { id }, body }), getReportKey(id));
}
