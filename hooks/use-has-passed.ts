import { useSyncExternalStore } from "react";
import { SECOND_MS } from "@/constants/time";
import { getServerTime } from "@/lib/server-clock";

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** Whether the server's time has reached `deadline`. It renders only when the answer changes. */
export function useHasPassed(deadline: string | null): boolean {
  return useSyncExternalStore(
    subscribeToClock,
    () => deadline !== null && Date.parse(deadline) <= getServerTime(),
  );
}
