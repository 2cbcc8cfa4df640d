import { z } from "zod";
import { timestampSchema } from "../core/validation/common-schemas";
import { plateSchema, taxIdSchema } from "../core/validation/identifier-schemas";
import { citySchema, ibgeCodeSchema } from "../coverage/schemas";
import { documentIdSchema } from "../documents/schemas";
import { personNameSchema } from "../users/schemas";
import { vehicleClassSchema } from "../vehicles/schemas";
import { VEHICLE_CLASSES } from "../vehicles/vehicle-classes";
import { SERVICES, serviceSchema, truckTypeSchema } from "./catalog";
import { pixKeySchema } from "./pix-key-schema";

const MAX_TRUCK_PHOTO_COUNT = 4;
const MIN_BASE_FEE_CENTS = 100;
const MAX_FEE_CENTS = 2_000_000;
const MAX_PER_KM_CENTS = 20_000;
const MAX_INSTANT_QUOTE_PICKUP_KM = 100;
const MAX_INSTANT_QUOTE_TOW_KM = 500;

// The registered name of many sole traders (MEI) ends in their CPF, and drivers see the legal name.
const TRAILING_CPF = / \d{3}\.?\d{3}\.?\d{3}-?\d{2}$/;

/** Returns each `selected` value once, in the order of `catalog`. */
function sortByCatalog<Value>(selected: Value[], catalog: readonly Value[]): Value[] {
  return catalog.filter((value) => selected.includes(value));
}

export const applicationInputSchema = z
  .object({
    legalName: personNameSchema.overwrite((name) => name.replace(TRAILING_CPF, "")),
    taxId: taxIdSchema,
    truckType: truckTypeSchema,
    truckPlate: plateSchema,
    licenceDocumentId: documentIdSchema,
    vehicleDocumentId: documentIdSchema,
    truckPhotoIds: z.array(documentIdSchema).min(1).max(MAX_TRUCK_PHOTO_COUNT),
    services: z
      .array(serviceSchema)
      .min(1)
      .overwrite((services) => sortByCatalog(services, SERVICES)),
    classes: z
      .array(vehicleClassSchema)
      .min(1)
      .overwrite((classes) => sortByCatalog(classes, VEHICLE_CLASSES)),
    baseCityIbgeCode: ibgeCodeSchema,
  })
  .meta({ id: "ApplicationInput" });

export type ApplicationInput = z.infer<typeof applicationInputSchema>;

const priceRuleSchema = z
  .object({
    service: serviceSchema,
    baseFeeCents: z.int().min(MIN_BASE_FEE_CENTS).max(MAX_FEE_CENTS),
    perKmCents: z.int().min(0).max(MAX_PER_KM_CENTS).meta({ description: "Used only for towing" }),
    heavySurchargeCents: z.int().min(0).max(MAX_FEE_CENTS),
  })
  .meta({ id: "PriceRule" });

export type PriceRule = z.infer<typeof priceRuleSchema>;

export const pricesInputSchema = z
  .object({
    prices: z
      .array(priceRuleSchema)
      .refine((prices) => new Set(prices.map((price) => price.service)).size === prices.length),
  })
  .meta({ id: "PricesInput", description: "At most one rule for each service of the application" });

const settingsSchema = z.object({
  acceptsCard: z.boolean(),
  pixKey: z.string().nullable(),
  isInstantQuoteEnabled: z.boolean(),
  instantQuoteMaxPickupKm: z.int().min(1).max(MAX_INSTANT_QUOTE_PICKUP_KM),
  instantQuoteMaxTowKm: z.int().min(1).max(MAX_INSTANT_QUOTE_TOW_KM),
});

export const settingsInputSchema = settingsSchema
  .extend({ pixKey: pixKeySchema.nullable() })
  .partial()
  .refine((settings) => Object.keys(settings).length > 0)
  .meta({ id: "ProfessionalSettingsInput", description: "An omitted field keeps its value" });

export type SettingsInput = z.infer<typeof settingsInputSchema>;

const professionalStatusSchema = z
  .enum(["pending", "approved", "rejected", "suspended"])
  .meta({ id: "ProfessionalStatus" });

export const publicProfileSchema = z
  .object({
    id: z.uuid().meta({ description: "The professional's user id" }),
    legalName: z.string(),
    truckType: truckTypeSchema,
    truckPhotoIds: z.array(z.uuid()),
    services: z.array(serviceSchema),
    classes: z.array(vehicleClassSchema),
    baseCity: citySchema,
    acceptsCard: z.boolean(),
    acceptsPix: z.boolean(),
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
  })
  .meta({ id: "PublicProfile" });

export const professionalProfileSchema = z
  .object({
    ...publicProfileSchema.shape,
    ...settingsSchema.shape,
    status: professionalStatusSchema,
    rejectReason: z.string().nullable(),
    submittedAt: timestampSchema,
    version: z.int(),
    taxId: z.string(),
    truckPlate: z.string(),
    licenceDocumentId: z.uuid().nullable(),
    vehicleDocumentId: z.uuid().nullable(),
    prices: z.array(priceRuleSchema),
  })
  .meta({ id: "ProfessionalProfile" });

export type ProfessionalProfile = z.infer<typeof professionalProfileSchema>;
