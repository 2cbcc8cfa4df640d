import type {
  LocationInput,
  RequestInput,
  RequestLocation,
  RoadRoute,
  Service,
  Vehicle,
  VehicleClass,
  WheelPosition,
} from "@/lib/api/generated";
import type { RequestDraft } from "./draft";

export const MAX_NOTES_LENGTH = 300;
const MAX_TOW_DISTANCE_KM = 500;

/** What the steps before the details have settled. */
export interface RequestOutline {
  service: Service;
  vehicle: Vehicle;
  pickup: RequestLocation;
  /** Only a tow has one. */
  dropoff?: RequestLocation;
}

export function isRouteTooLong({ distanceKm }: RoadRoute): boolean {
  return distanceKm > MAX_TOW_DISTANCE_KM;
}

export function listWheelPositions(vehicleClass: VehicleClass): WheelPosition[] {
  return vehicleClass === "motorcycle"
    ? ["front", "rear"]
    : ["front_left", "front_right", "rear_left", "rear_right"];
}

function createLocationInput({ lat, lng, address }: RequestLocation): LocationInput {
  return { lat, lng, address };
}

/** Leaves out the answers that `draft` holds for another service or another vehicle class. */
export function createRequestInput(
  { service, vehicle, pickup, dropoff }: RequestOutline,
  draft: RequestDraft,
): RequestInput {
  const wheelPosition = listWheelPositions(vehicle.class).find(
    (position) => position === draft.wheelPosition,
  );
  return {
    service,
    vehicleId: vehicle.id,
    pickup: createLocationInput(pickup),
    dropoff: dropoff && createLocationInput(dropoff),
    rolls: service === "tow" ? draft.rolls : undefined,
    wheelPosition: service === "tire" ? wheelPosition : undefined,
    notes: draft.notes.trim() || undefined,
  };
}

export function isAnswerMissing({ service, rolls, wheelPosition }: RequestInput): boolean {
  if (service === "tow") return rolls === undefined;
  return service === "tire" && wheelPosition === undefined;
}
