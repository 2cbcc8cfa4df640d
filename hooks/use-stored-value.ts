import { useMemo, useSyncExternalStore } from "react";
import { useSession } from "./use-session";

interface StoredValue<Value> {
  get(): Value | undefined;
  /** `undefined` removes the value. */
  set(value: Value | undefined): void;
  subscribe(listener: () => void): () => void;
}

/** A JSON value of the current user that survives a restart. It causes no render by itself. */
export function useStoredValue<Value>(key: string): StoredValue<Value> {
  const store = useSession((state) => state.scope.storedValues);
  return useMemo(
    () => ({
      // Only `set` below writes this key, so the stored JSON has the type Value.
      get: () => store.getState()[key] as Value | undefined,
      set: (value) => store.setState({ [key]: value }),
      subscribe: store.subscribe,
    }),
    [store, key],
  );
}

/** Like useState, but shared by `key` and kept across a restart. */
export function useStoredState<Value>(key: string): [Value | undefined, StoredValue<Value>["set"]] {
  const { get, set, subscribe } = useStoredValue<Value>(key);
  return [useSyncExternalStore(subscribe, get), set];
}
