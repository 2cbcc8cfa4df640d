import type { InfiniteData } from "@tanstack/react-query";

/** Spread into a query whose data must be there after a restart with no signal. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

/** Spread into a query that reads the device, which a change of connection must not repeat. */
export const DEVICE_QUERY_OPTIONS = { meta: { isDeviceQuery: true }, refetchOnReconnect: false };

interface PagedQueryOptions {
  initialPageParam: string | undefined;
  getNextPageParam(page: { nextCursor: string | null }): string | undefined;
}

/** Spread into an infinite query over a `{ items, nextCursor }` list. */
export const PAGED_QUERY_OPTIONS: PagedQueryOptions = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
