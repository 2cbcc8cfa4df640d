import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { Platform } from "react-native";
import type { Coordinates } from "@/lib/api/generated";
import { DEVICE_QUERY_OPTIONS } from "@/lib/api/query-options";
import type { LocationAccess } from "@/lib/services/location";
import { useServices } from "./use-runtime";

const ACCESS_KEY = ["location-access"];

interface LocationAccessState {
  /** Read again each time the app returns to the foreground, as it does from Settings. */
  access: LocationAccess | undefined;
  /** Whether `requestAccess` opens Settings, because the system has no prompt for this state. */
  requiresSettings: boolean;
  /** Shows the system's prompt or opens Settings, and resolves with the access afterwards. */
  requestAccess(): Promise<LocationAccess>;
}

function isChangedInSettings(access: LocationAccess | undefined): boolean {
  // Only Android has a prompt that turns location services on.
  if (access === "servicesDisabled") return Platform.OS === "ios";
  return access === "blocked" || access === "approximate";
}

export function useLocationAccess(): LocationAccessState {
  const { location, linking } = useServices();
  const queryClient = useQueryClient();
  const { data: access } = useQuery({ queryKey: ACCESS_KEY, queryFn: () => location.getAccess() });
  const requiresSettings = isChangedInSettings(access);

  async function requestAccess(): Promise<LocationAccess> {
    if (requiresSettings) await linking.openSettings();
    const result = await (requiresSettings ? location.getAccess() : location.requestAccess());
    queryClient.setQueryData(ACCESS_KEY, result);
    return result;
  }

  return { access, requiresSettings, requestAccess };
}

/** One GPS fix for each mount of `consumer`; a fix taken for another consumer may be hours old. */
export function usePositionQuery(
  consumer: "home" | "pickup" | "emergency",
): UseQueryResult<Coordinates> {
  const { location } = useServices();
  const { access } = useLocationAccess();
  return useQuery({
    queryKey: ["position", consumer],
    queryFn: () => location.getCurrentPosition(),
    enabled: access === "granted",
    gcTime: 0,
    ...DEVICE_QUERY_OPTIONS,
  });
}
