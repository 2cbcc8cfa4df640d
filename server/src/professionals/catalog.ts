import { z } from "zod";
import type { Locale } from "../core/validation/common-schemas";

export const SERVICES = ["tow", "tire", "jump", "fuel", "locksmith"] as const;
export const serviceSchema = z.enum(SERVICES).meta({ id: "Service" });
export type Service = z.infer<typeof serviceSchema>;

export const SERVICE_NAMES: Record<Locale, Record<Service, string>> = {
  "pt-BR": {
    tow: "Guincho",
    tire: "Pneu furado",
    jump: "Bateria",
    fuel: "Pane seca",
    locksmith: "Chaveiro",
  },
  en: {
    tow: "Towing",
    tire: "Tire change",
    jump: "Jump start",
    fuel: "Fuel delivery",
    locksmith: "Locksmith",
  },
};

export const TRUCK_TYPES = [
  "flatbed",
  "wheel_lift",
  "heavy_wrecker",
  "trailer",
  "service_vehicle",
] as const;
export const truckTypeSchema = z.enum(TRUCK_TYPES).meta({ id: "TruckType" });
export type TruckType = z.infer<typeof truckTypeSchema>;
