import { queryOptions, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { Coordinates } from "@/lib/api/generated";
import { sendPosition } from "@/lib/jobs/client-events";
import { useLocationAccess } from "./use-location";
import { useServices } from "./use-runtime";

// Written by the tracker and never fetched. Null means that the GPS has no fix.
const trackedPositionQuery = queryOptions<Coordinates | null>({
  queryKey: ["tracked-position"],
  queryFn: skipToken,
});

/** Pings the server with the device's position while `isEnabled` and the permission allows it. */
export function useLocationSharing(isEnabled: boolean): void {
  const { t } = useTranslation();
  const { locationTracker, realtime } = useServices();
  const queryClient = useQueryClient();
  const { access } = useLocationAccess();
  // With the GPS off the tracker keeps running, because it cannot be started again in the background.
  const isSharing = isEnabled && (access === "granted" || access === "servicesDisabled");

  useEffect(() => {
    if (!isSharing) return undefined;
    void locationTracker.start({
      notification: { title: t("jobs.sharing.title"), body: t("jobs.sharing.body") },
      async onPosition(position) {
        queryClient.setQueryData(trackedPositionQuery.queryKey, position);
        await sendPosition(realtime, position);
      },
      onError: () => queryClient.setQueryData(trackedPositionQuery.queryKey, null),
    });
    return () => {
      void locationTracker.stop();
      void queryClient.resetQueries(trackedPositionQuery);
    };
  }, [isSharing, locationTracker, queryClient, realtime, t]);
}

/** Renders its component on every move, so call it in the smallest one that shows the position. */
export function useTrackedPosition(): Coordinates | undefined {
  return useQuery(trackedPositionQuery).data ?? undefined;
}

/** Whether the tracker has no position even though location access is granted. */
export function useHasLostGpsFix(): boolean {
  const { access } = useLocationAccess();
  const { data: hasNoFix = false } = useQuery({
    ...trackedPositionQuery,
    select: (position) => position === null,
  });
  return hasNoFix && access === "granted";
}
