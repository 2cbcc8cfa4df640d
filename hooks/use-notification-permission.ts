import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { PermissionStatus } from "@/lib/services/permission-status";
import { useServices } from "./use-runtime";

const PERMISSION_KEY = ["notification-permission"];

interface NotificationPermission {
  /** Read again each time the app returns to the foreground, as it does from Settings. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt, or opens Settings when the system no longer asks. */
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, linking } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
  });

  return {
    status,
    async requestPermission() {
      if (status === "blocked") await linking.openSettings();
      else queryClient.setQueryData(PERMISSION_KEY, await notifications.requestPermission());
    },
  };
}
