import { focusManager } from "@tanstack/react-query";
import { useEffect, useLayoutEffect, useSyncExternalStore } from "react";
import {
  EMPTY_DRAFT,
  isPickupExpired,
  type LocationDraft,
  type RequestDraft,
} from "@/lib/request-draft/draft";
import { getServerTime } from "@/lib/server-clock";
import { useActiveRequestQuery } from "./use-requests";
import { useStoredValue } from "./use-stored-value";

const DRAFT_KEY = "request-draft";

interface RequestDraftState {
  draft: RequestDraft;
  /** Returns the current draft, for code that continues after an await. */
  getDraft(): RequestDraft;
  updateDraft(changes: Partial<RequestDraft>): void;
  updatePickup(changes: LocationDraft): void;
  updateDropoff(changes: LocationDraft): void;
  clearDraft(): void;
}

/** The request that the driver is filling in. It survives a restart. */
export function useRequestDraft(): RequestDraftState {
  const { get, set, subscribe } = useStoredValue<RequestDraft>(DRAFT_KEY);
  const getDraft = (): RequestDraft => get() ?? EMPTY_DRAFT;
  const updateDraft = (changes: Partial<RequestDraft>): void => set({ ...getDraft(), ...changes });

  return {
    draft: useSyncExternalStore(subscribe, getDraft),
    getDraft,
    updateDraft,
    updatePickup(changes) {
      const { pickup, dropoff } = getDraft();
      updateDraft({
        pickup: { ...pickup, ...changes },
        pickupChangedAt: getServerTime(),
        // Another pick-up gives another route, whose length has to be checked again.
        dropoff: { ...dropoff, confirmed: undefined },
      });
    },
    updateDropoff: (changes) => updateDraft({ dropoff: { ...getDraft().dropoff, ...changes } }),
    clearDraft: () => set(undefined),
  };
}

/** Removes an old pick-up from the draft on mount and on each return to the foreground. */
export function usePickupExpiry(): void {
  const { get, set } = useStoredValue<RequestDraft>(DRAFT_KEY);
  useLayoutEffect(() => {
    function removeExpiredPickup(): void {
      const draft = get();
      if (draft && isPickupExpired(draft, getServerTime())) {
        set({ ...draft, pickup: {}, pickupChangedAt: undefined, submission: undefined });
      }
    }
    removeExpiredPickup();
    return focusManager.subscribe(removeExpiredPickup);
  }, [get, set]);
}

/** Removes a draft whose response was lost, once its request appears as the active one. */
export function useSentDraftRemoval(): void {
  const { get, set } = useStoredValue<RequestDraft>(DRAFT_KEY);
  const activeRequestId = useActiveRequestQuery().data?.id;
  useEffect(() => {
    if (activeRequestId && get()?.submission) set(undefined);
  }, [activeRequestId, get, set]);
}
