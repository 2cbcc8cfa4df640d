import { useEffect } from "react";
import type { ServiceRequest } from "@/lib/api/generated";
import { useStoredValue } from "./use-stored-value";

// A request can have several searches, and `searchExpiresAt` identifies each.
const STORAGE_KEY = "last-search-with-offers";

/** Records that this search had an offer, because the server lists none once it has expired. */
export function useRecordReceivedOffers(
  { searchExpiresAt }: ServiceRequest,
  hasOffers: boolean,
): void {
  const lastSearch = useStoredValue<string>(STORAGE_KEY);
  useEffect(() => {
    if (hasOffers) lastSearch.set(searchExpiresAt);
  }, [hasOffers, searchExpiresAt, lastSearch]);
}

export function useHasReceivedOffers({ searchExpiresAt }: ServiceRequest): boolean {
  return useStoredValue<string>(STORAGE_KEY).get() === searchExpiresAt;
}
