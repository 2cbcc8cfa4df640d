import { hashKey, useQuery, useQueryClient, type UseQueryOptions } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { useLastResult } from "./use-last-result";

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

/** Whether `loadingKey`, which is null while nothing loads, has been the same for SLOW_LOOKUP_MS. */
function useIsSlow(loadingKey: string | null): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (loadingKey === null) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOOKUP_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [loadingKey]);
  return isSlow;
}

/** A query whose key follows the user's input, and which keeps its last result meanwhile. */
export function useLookup<Data>({
  queryKey,
  queryFn,
}: Pick<UseQueryOptions<Data>, "queryKey" | "queryFn">): Lookup<Data> {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey, queryFn, staleTime: MINUTE_MS });
  const { data, error, isLoading } = query;
  const lastData = useLastResult(query).data;
  const isSlow = useIsSlow(isLoading ? hashKey(queryKey) : null);

  return {
    data,
    lastData,
    error: data === undefined ? error : null,
    isSlow,
    // Unlike refetch, a reset also replaces a first call that is still under way.
    retry: () => void queryClient.resetQueries({ queryKey, exact: true }),
  };
}
