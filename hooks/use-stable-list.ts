import { useState } from "react";
import type { ViewProps } from "react-native";
import { useDebounce, useDebouncedCallback } from "use-debounce";
import { useIsOnline } from "./use-is-online";

const TOUCH_RELEASE_DELAY_MS = 1500;
// Longer than it takes to stop a tap that was already aimed at the previous item.
const MOVE_LOCK_DURATION_MS = 500;

interface StableList<Item> {
  visibleItems: Item[];
  /** Whether the row at `index` was somewhere else on the screen a moment ago. */
  isLocked(index: number): boolean;
  /** For a view around the list. */
  touchHandlers: Pick<ViewProps, "onTouchStart" | "onTouchEnd" | "onTouchCancel">;
}

/** Defers changes of `items` while the list is touched, so that no row moves under a finger. */
export function useStableList<Item extends { id: string }>(items: Item[]): StableList<Item> {
  const [frozenItems, setFrozenItems] = useState<Item[] | null>(null);
  const scheduleRelease = useDebouncedCallback(() => setFrozenItems(null), TOUCH_RELEASE_DELAY_MS);
  const visibleItems = frozenItems ?? items;
  const [previousItems] = useDebounce(visibleItems, MOVE_LOCK_DURATION_MS);
  // The offline banner moves the whole list when it appears or disappears.
  const isOnline = useIsOnline();
  const [wasOnline] = useDebounce(isOnline, MOVE_LOCK_DURATION_MS);

  const hasReplacedItem = (index: number): boolean =>
    index < previousItems.length && previousItems[index]?.id !== visibleItems[index]?.id;

  return {
    visibleItems,
    isLocked: (index) => isOnline !== wasOnline || hasReplacedItem(index),
    touchHandlers: {
      onTouchStart() {
        scheduleRelease.cancel();
        setFrozenItems(visibleItems);
      },
      onTouchEnd: scheduleRelease,
      onTouchCancel: scheduleRelease,
    },
  };
}
