import { hashKey, useQuery, useQueryClient, type UseQueryOptions } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { MINUTE_MS, SECOND_MS } from "@/constants/time";

const SLOW_LOOKUP_MS = 3 * SECOND_MS;

export interface Lookup<Data> {
  /** The result for the current key. A late reply for an earlier key never appears here. */
  data: Data | undefined;
  /** The latest result for any key, for display only. */
  lastData: Data | undefined;
  error: Error | null;
  isSlow: boolean;
  retry(): void;
}

/** A query whose key follows the user's input, and which keeps its last result meanwhile. */
export function useLookup<Data>({
  queryKey,
  queryFn,
}: Pick<UseQueryOptions<Data>, "queryKey" | "queryFn">): Lookup<Data> {
  const queryClient = useQueryClient();
  const { data, error, isLoading } = useQuery({ queryKey, queryFn, staleTime: MINUTE_MS });

  // The library's keepPreviousData drops the previous result when the new lookup fails.
  const [lastData, setLastData] = useState(data);
  if (data !== undefined && data !== lastData) setLastData(data);

  const loadingKey = isLoading ? hashKey(queryKey) : null;
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (loadingKey === null) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOOKUP_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [loadingKey]);

  return {
    data,
    lastData,
    error: data === undefined ? error : null,
    isSlow,
    // Unlike refetch, a reset also replaces a first call that is still under way.
    retry: () => void queryClient.resetQueries({ queryKey, exact: true }),
  };
}
