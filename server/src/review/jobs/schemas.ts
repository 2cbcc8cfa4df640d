import { z } from "zod";
import { timestampSchema } from "../../core/validation/common-schemas";
import { serviceSchema } from "../../professionals/catalog";
import { requestLocationSchema } from "../../requests/locations";
import { requestStatusSchema } from "../../requests/state-machine";
import { roleSchema } from "../../users/schemas";
import { vehicleSnapshotSchema } from "../../vehicles/schemas";

export const partySchema = z
  .object({ id: z.uuid(), role: roleSchema.nullable(), name: z.string().nullable() })
  .meta({ id: "ReviewedParty", description: "name is null once the account is erased" });

export const reviewedJobSchema = z
  .object({
    id: z.uuid().meta({ description: "The request id" }),
    service: serviceSchema,
    status: requestStatusSchema,
    priceCents: z.int().nullable(),
    vehicle: vehicleSnapshotSchema.nullable(),
    pickup: requestLocationSchema.nullable(),
    dropoff: requestLocationSchema.nullable(),
    routeKm: z.number().nullable(),
    notes: z.string().nullable(),
    cancelledBy: roleSchema.nullable(),
    createdAt: timestampSchema,
    statusChangedAt: timestampSchema,
    driver: partySchema,
    professional: partySchema.nullable(),
  })
  .meta({ id: "ReviewedJob" });

export type ReviewedJob = z.infer<typeof reviewedJobSchema>;
