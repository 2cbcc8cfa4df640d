import type { Service, Vehicle } from "@/lib/api/generated";

export type RequestRoutes = {
  Request: undefined;
  /** Vehicle, pick-up, drop-off or details, whichever the draft needs next. */
  NewRequest: { service: Service };
  Vehicles: undefined;
  AddVehicle: undefined;
  EditVehicle: { vehicle: Vehicle };
};
