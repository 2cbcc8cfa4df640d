import type { Coordinates } from "@/lib/api/generated";
import type { PermissionStatus } from "./permission-status";

/** `granted` means a precise permission with the device's location services on. */
export type LocationAccess = PermissionStatus | "approximate" | "servicesDisabled";

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt, or its prompt to turn location services on. */
  requestAccess(): Promise<LocationAccess>;
  /** Rejects when there is no fix in time. */
  getCurrentPosition(): Promise<Coordinates>;
}
