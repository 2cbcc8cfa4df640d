export const VEHICLE_CLASSES = [
  "car",
  "motorcycle",
  "van",
  "pickup",
  "suv",
  "utility",
  "truck",
  "bus",
  "machine",
] as const;

export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

const HEAVY_VEHICLE_CLASSES: VehicleClass[] = ["truck", "bus", "machine"];

export function isHeavyVehicleClass(vehicleClass: VehicleClass): boolean {
  return HEAVY_VEHICLE_CLASSES.includes(vehicleClass);
}
