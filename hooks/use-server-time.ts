import { useEffect, useState } from "react";
import { SECOND_MS } from "@/constants/time";
import { getServerTime } from "@/lib/server-clock";

/** Renders its component every `intervalMs`, so call it in the smallest one that shows the time. */
export function useServerTime(intervalMs = SECOND_MS): number {
  const [time, setTime] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}

export function useRemainingSeconds(deadline: string): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - useServerTime()) / SECOND_MS));
}
