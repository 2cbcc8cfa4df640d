import { useEffect, useState } from "react";

export const TAP_LOCK_MS = 600;

/** True for a moment after mounting, so that a tap meant for the previous button misses the new one. */
export function useTapLock(): boolean {
  const [isLocked, setIsLocked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsLocked(false), TAP_LOCK_MS);
    return () => clearTimeout(timer);
  }, []);
  return isLocked;
}
