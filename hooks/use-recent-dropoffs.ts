import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { listRecentDropoffs, type RequestLocation } from "@/lib/api/generated";
import { PERSISTED_QUERY_OPTIONS } from "@/lib/api/query-options";

export function useRecentDropoffsQuery(): UseQueryResult<RequestLocation[]> {
  return useQuery({
    queryKey: ["recent-dropoffs"],
    queryFn: async () => (await listRecentDropoffs()).data.items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
