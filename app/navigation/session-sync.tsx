import { usePushRegistration, usePushTapNavigation } from "@/hooks/use-push";
import { useRealtimeConnection } from "@/hooks/use-realtime";
import { useUserSync } from "@/hooks/use-user";

/** Runs what every signed-in user needs, whichever screen is open. */
export function SessionSync(): null {
  useRealtimeConnection();
  useUserSync();
  usePushRegistration();
  usePushTapNavigation();
  return null;
}
