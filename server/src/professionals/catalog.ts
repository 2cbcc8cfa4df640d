import { z } from "zod";

export const SERVICES = ["tow", "tire", "jump", "fuel", "locksmith"] as const;
export const serviceSchema = z.enum(SERVICES).meta({ id: "Service" });
export type Service = z.infer<typeof serviceSchema>;

export const TRUCK_TYPES = [
  "flatbed",
  "wheel_lift",
  "heavy_wrecker",
  "trailer",
  "service_vehicle",
] as const;
export const truckTypeSchema = z.enum(TRUCK_TYPES).meta({ id: "TruckType" });
export type TruckType = z.infer<typeof truckTypeSchema>;
