import { MINUTE_MS } from "@/constants/time";
import type { Place, RequestLocation, Service, Vehicle, WheelPosition } from "@/lib/api/generated";
import type { Pin } from "./pin";

/** After this long the vehicle may be elsewhere, so its position is asked for again. */
const MAX_PICKUP_AGE_MS = 30 * MINUTE_MS;

export type RequestStep = "vehicle" | "pickup" | "dropoff" | "details";

export interface LocationDraft {
  /** Defined while the search is open. */
  searchText?: string;
  /** Set by the user. A pick-up without one follows the GPS. */
  pin?: Pin;
  /** The number, km or landmark. */
  detail?: string;
  /** Defined once the step is complete, and removed when the user returns to it. */
  confirmed?: RequestLocation;
}

export interface RequestDraft {
  service?: Service;
  vehicleId?: string;
  pickup: LocationDraft;
  /** In server time. */
  pickupChangedAt?: number;
  dropoff: LocationDraft;
  rolls?: boolean;
  wheelPosition?: WheelPosition;
  notes: string;
  /** The latest attempt to send. The server may have accepted it even though it failed here. */
  submission?: { idempotencyKey: string; inputJson: string };
}

export const EMPTY_DRAFT: RequestDraft = { pickup: {}, dropoff: {}, notes: "" };

export function listSteps(service: Service): RequestStep[] {
  return service === "tow"
    ? ["vehicle", "pickup", "dropoff", "details"]
    : ["vehicle", "pickup", "details"];
}

/** A driver with exactly one vehicle does not have to choose it. */
export function findDraftVehicle(
  { vehicleId }: RequestDraft,
  vehicles: Vehicle[],
): Vehicle | undefined {
  return vehicles.length === 1 ? vehicles[0] : vehicles.find(({ id }) => id === vehicleId);
}

export function hasUserInput({ pickup, dropoff, notes }: RequestDraft): boolean {
  return [...Object.values(pickup), ...Object.values(dropoff), notes].some(Boolean);
}

export function isPickupExpired({ pickupChangedAt }: RequestDraft, now: number): boolean {
  return pickupChangedAt !== undefined && now - pickupChangedAt > MAX_PICKUP_AGE_MS;
}

/** The changes that put the pin on `place` and close the search. */
export function createPlaceSelection(place: Place): LocationDraft {
  return { pin: { lat: place.lat, lng: place.lng, place }, searchText: undefined };
}
