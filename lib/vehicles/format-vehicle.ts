import type { VehicleSnapshot } from "@/lib/api/generated";

/** "Fiat Argo". */
export function formatVehicleName(vehicle: Pick<VehicleSnapshot, "make" | "model">): string {
  return `${vehicle.make} ${vehicle.model}`;
}

/** "Fiat Argo 2021, prata". */
export function describeVehicle(vehicle: Omit<VehicleSnapshot, "class" | "plate">): string {
  return `${formatVehicleName(vehicle)} ${vehicle.year}, ${vehicle.colour.toLowerCase()}`;
}
