import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { savePushToken } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";
import { getPushDestination } from "@/lib/navigation/push-destination";
import { useNotificationPermission } from "./use-notification-permission";
import { useServices } from "./use-runtime";
import { useCurrentUser } from "./use-session";

/** A query rather than a mutation, so that it repeats on each foreground and reconnection. */
export function usePushRegistration(): void {
  const { notifications } = useServices();
  const { status } = useNotificationPermission();
  useQuery({
    queryKey: ["push-token"],
    enabled: status === "granted",
    async queryFn() {
      const pushToken = await notifications.getPushToken();
      await savePushToken({ body: pushToken });
      return pushToken;
    },
  });
}

export function usePushTapNavigation(): void {
  const { notifications } = useServices();
  const { role } = useCurrentUser();
  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const destination = getPushDestination(role, data);
        if (destination) navigateTo(destination);
      }),
    [notifications, role],
  );
}
