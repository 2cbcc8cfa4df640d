import { z } from "zod";
import { VEHICLE_CLASSES } from "@/constants/catalog";
import type { Vehicle, VehicleClass } from "@/lib/api/generated";
import { normalizeIdentifier, plateSchema } from "@/lib/input/identifiers";
import { createRequiredTextSchema } from "@/lib/input/text";
import { getServerTime } from "@/lib/server-clock";

const MIN_MODEL_YEAR = 1900;

/** A model year runs up to one year ahead of the calendar. */
function isModelYear(year: number): boolean {
  return year >= MIN_MODEL_YEAR && year <= new Date(getServerTime()).getUTCFullYear() + 1;
}

export function isPlateRequired(vehicleClass: VehicleClass): boolean {
  return vehicleClass !== "machine";
}

export const vehicleFormSchema = z
  .object({
    class: z.enum(VEHICLE_CLASSES),
    make: createRequiredTextSchema(40),
    model: createRequiredTextSchema(60),
    year: z
      .string()
      .trim()
      .min(1, "required")
      .refine((year) => /^\d{4}$/.test(year) && isModelYear(Number(year)), "invalid_year"),
    colour: createRequiredTextSchema(30),
    plate: z
      .string()
      .overwrite(normalizeIdentifier)
      .refine((plate) => plate === "" || plateSchema.safeParse(plate).success, "invalid_plate"),
  })
  .refine((values) => values.plate !== "" || !isPlateRequired(values.class), {
    path: ["plate"],
    message: "required",
  })
  .transform((values) => ({ ...values, year: Number(values.year), plate: values.plate || null }));

export type VehicleFormValues = z.input<typeof vehicleFormSchema>;
export type VehicleFormOutput = z.output<typeof vehicleFormSchema>;

export function createVehicleFormValues(vehicle?: Vehicle): VehicleFormValues {
  if (!vehicle) return { class: "car", make: "", model: "", year: "", colour: "", plate: "" };
  return { ...vehicle, year: String(vehicle.year), plate: vehicle.plate ?? "" };
}
