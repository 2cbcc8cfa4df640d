import type { Service, VehicleClass } from "@/lib/api/generated";

export const SERVICES = ["tow", "tire", "jump", "fuel", "locksmith"] as const satisfies Service[];

export const VEHICLE_CLASSES = [
  "car",
  "motorcycle",
  "suv",
  "pickup",
  "van",
  "utility",
  "truck",
  "bus",
  "machine",
] as const satisfies VehicleClass[];
