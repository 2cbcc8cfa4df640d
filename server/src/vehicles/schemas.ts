import { z } from "zod";
import { createTextSchema } from "../core/validation/common-schemas";
import { plateSchema } from "../core/validation/identifier-schemas";
import { VEHICLE_CLASSES } from "./vehicle-classes";

const MIN_MODEL_YEAR = 1900;

export const vehicleClassSchema = z.enum(VEHICLE_CLASSES).meta({ id: "VehicleClass" });

/** A vehicle's attributes, as a request stores them. */
export const vehicleSnapshotSchema = z
  .object({
    class: vehicleClassSchema,
    make: z.string(),
    model: z.string(),
    year: z.int(),
    plate: z.string().nullable(),
    colour: z.string(),
  })
  .meta({ id: "VehicleSnapshot" });

export type VehicleSnapshot = z.infer<typeof vehicleSnapshotSchema>;

export const vehicleSchema = vehicleSnapshotSchema.extend({ id: z.uuid() }).meta({ id: "Vehicle" });

export const vehicleInputSchema = z
  .object({
    class: vehicleClassSchema,
    make: createTextSchema(40).min(1),
    model: createTextSchema(60).min(1),
    year: z.int().min(MIN_MODEL_YEAR, "invalid_year"),
    plate: z
      .preprocess((plate) => (plate === "" ? null : plate), plateSchema.nullable())
      .default(null),
    colour: createTextSchema(30).min(1),
  })
  .refine((vehicle) => vehicle.plate !== null || vehicle.class === "machine", {
    path: ["plate"],
    message: "required",
  })
  .meta({ id: "VehicleInput" });

export type VehicleInput = z.infer<typeof vehicleInputSchema>;
