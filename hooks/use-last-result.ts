import { useState } from "react";

interface QueryResult {
  data: unknown;
  dataUpdatedAt: number;
}

/** Keeps a search's last data while the next search loads and, unlike keepPreviousData, if it fails. */
export function useLastResult<Query extends QueryResult>(query: Query): Query {
  const { data, dataUpdatedAt } = query;
  const [lastResult, setLastResult] = useState<QueryResult>({ data, dataUpdatedAt });
  if (data === undefined) return { ...query, ...lastResult };

  if (data !== lastResult.data) setLastResult({ data, dataUpdatedAt });
  return query;
}
