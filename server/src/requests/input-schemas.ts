import { z } from "zod";
import { coordinatesSchema } from "../core/coordinates";
import { createTextSchema } from "../core/validation/common-schemas";
import { paymentMethodSchema } from "../payments/schemas";
import { serviceSchema } from "../professionals/catalog";
import { wheelPositionEnum } from "./tables";

const MAX_TEXT_LENGTH = 300;

export const wheelPositionSchema = z
  .enum(wheelPositionEnum.enumValues)
  .meta({ id: "WheelPosition", description: "front and rear are for a motorcycle" });

const locationInputSchema = z
  .object({ ...coordinatesSchema.shape, address: createTextSchema(MAX_TEXT_LENGTH).min(1) })
  .meta({ id: "LocationInput" });

export const requestInputSchema = z
  .object({
    service: serviceSchema,
    vehicleId: z.uuid(),
    pickup: locationInputSchema,
    dropoff: locationInputSchema.nullish(),
    rolls: z.boolean().nullish(),
    wheelPosition: wheelPositionSchema.nullish(),
    notes: createTextSchema(MAX_TEXT_LENGTH).nullish(),
  })
  .refine((input) => input.service !== "tow" || input.dropoff, {
    path: ["dropoff"],
    message: "required",
  })
  .meta({
    id: "RequestInput",
    description: "dropoff and rolls count only for a tow, wheelPosition only for a tire change",
  });

export const idempotencyHeadersSchema = z.object({
  "idempotency-key": createTextSchema(200).min(1),
});

export const closeJobInputSchema = z
  .object({ reason: createTextSchema(MAX_TEXT_LENGTH).min(1) })
  .meta({ id: "CloseJobInput" });

export const JOB_STAGES = ["en_route", "arrived", "in_service", "completed"] as const;

export const jobStatusInputSchema = z
  .object({
    status: z.enum(JOB_STAGES).meta({ id: "JobStage" }),
    paymentMethod: paymentMethodSchema.optional(),
  })
  .meta({ id: "JobStatusInput", description: "paymentMethod is required with completed" });

export type LocationInput = z.infer<typeof locationInputSchema>;
export type RequestInput = z.infer<typeof requestInputSchema>;
export type JobStatusInput = z.infer<typeof jobStatusInputSchema>;
