import type { StatusChange } from "@/lib/jobs/job-status";
import { useStoredState, useStoredValue } from "./use-stored-value";

const STORAGE_KEY = "status-queue";

interface StatusQueue {
  /** The changes that the server has not acknowledged, oldest first. */
  changes: StatusChange[];
  enqueueChange(change: StatusChange): void;
  removeChanges(predicate: (change: StatusChange) => boolean): void;
}

export function useStatusQueue(): StatusQueue {
  const [changes = []] = useStoredState<StatusChange[]>(STORAGE_KEY);
  const queue = useStoredValue<StatusChange[]>(STORAGE_KEY);
  return {
    changes,
    enqueueChange: (change) => queue.set([...(queue.get() ?? []), change]),
    removeChanges: (predicate) => queue.set(queue.get()?.filter((change) => !predicate(change))),
  };
}
