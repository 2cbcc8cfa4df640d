import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import type { RealtimeEvents } from "@/lib/realtime/realtime-client";
import { useServices } from "./use-runtime";
import { useSession } from "./use-session";

export function useRealtimeEvent<Name extends keyof RealtimeEvents>(
  name: Name,
  listener: (payload: RealtimeEvents[Name]) => void,
): void {
  const { realtime } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => realtime.subscribe(name, (payload) => handleEvent(payload)), [realtime, name]);
}

/** Keeps the socket open for the session. */
export function useRealtimeConnection(): void {
  const { realtime } = useServices();
  const queryClient = useQueryClient();
  const token = useSession((state) => state.session?.token);
  const endSession = useSession((state) => state.endSession);

  function refetchServerData(): void {
    void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.isDeviceQuery });
  }

  // Events sent while the socket was down are lost, so each connection refetches.
  useRealtimeEvent("connected", refetchServerData);
  useRealtimeEvent("account:changed", refetchServerData);
  useRealtimeEvent("unauthenticated", () => void endSession("expired"));

  useEffect(() => {
    if (!token) return undefined;
    realtime.connect(token);
    return () => realtime.disconnect();
  }, [realtime, token]);
}
