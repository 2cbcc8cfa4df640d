import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { type PersistedClient, persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import type { StoreApi } from "zustand";
import { DAY_MS } from "@/constants/time";
import { openPersistentStore } from "@/lib/persistent-store";
import type { KeyValueStorage } from "@/lib/services/services";

const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** Everything that the device holds for one user. No other user's scope reads it. */
export interface UserScope {
  id: string;
  queryClient: QueryClient;
  /** Drafts and queued status taps, by key. */
  storedValues: StoreApi<Record<string, unknown>>;
  /** Stops persisting, and erases the cached server data. */
  close(): Promise<void>;
  eraseStoredValues(): Promise<void>;
}

function createQueryClient(): QueryClient {
  // With networkMode "always" an offline call fails at once; the default would queue it.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** Leaves errors out: an AxiosError serializes its request, with the session token. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

export async function openUserScope(
  deviceStorage: KeyValueStorage,
  id = "anonymous",
): Promise<UserScope> {
  const cacheKey = `user:${id}:cache`;
  const valuesKey = `user:${id}:values`;

  // The persister throttles its writes, so one can arrive after the scope is closed.
  let isOpen = true;
  const storage: KeyValueStorage = {
    getItem: (key) => deviceStorage.getItem(key),
    setItem: async (key, value) => (isOpen ? deviceStorage.setItem(key, value) : undefined),
    removeItem: (key) => deviceStorage.removeItem(key),
  };

  const queryClient = createQueryClient();
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: cacheKey, serialize: serializeCache }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
  // The library discards a cache that it cannot restore, and the app starts without one.
  await restoration.catch(() => undefined);

  return {
    id,
    queryClient,
    storedValues: await openPersistentStore<Record<string, unknown>>(storage, valuesKey, {}),
    async close() {
      isOpen = false;
      stopPersisting();
      await storage.removeItem(cacheKey);
    },
    eraseStoredValues: () => storage.removeItem(valuesKey),
  };
}
