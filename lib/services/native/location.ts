import * as Location from "expo-location";
import { Platform } from "react-native";
import { SECOND_MS } from "@/constants/time";
import type { LocationAccess, LocationService } from "../location";
import { convertPermission } from "./permission";

export const FIX_TIMEOUT_MS = 15 * SECOND_MS;

async function getAccess(): Promise<LocationAccess> {
  // Checked first: with location services off, iOS reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesDisabled";

  const permission = await Location.getForegroundPermissionsAsync();
  const isApproximate =
    permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
  return permission.granted && isApproximate ? "approximate" : convertPermission(permission);
}

export const nativeLocation: LocationService = {
  getAccess,

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    if (Platform.OS === "android" && !(await Location.hasServicesEnabledAsync())) {
      // It rejects when the user declines, which getAccess then reports.
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    }
    return getAccess();
  },

  // getCurrentPositionAsync has no timeout of its own.
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`No GPS fix in ${FIX_TIMEOUT_MS} ms`)),
        FIX_TIMEOUT_MS,
      );
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      })
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
        .finally(() => clearTimeout(timer));
    }),
};
