import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { KeyValueStorage } from "@/lib/services/services";

/** Raise it, and add a `migrate` option below, when a stored value changes shape. */
const FORMAT_VERSION = 1;

/** Returns a store that is loaded from `key` and written back on each change. */
export async function openPersistentStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
