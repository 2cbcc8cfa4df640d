import { z } from "zod";
import { SERVICES, VEHICLE_CLASSES } from "@/constants/catalog";
import type { ApplicationInput, City, ReviewedProfile, TruckType, User } from "@/lib/api/generated";
import { maskTaxId, plateSchema, taxIdSchema } from "@/lib/input/identifiers";
import { profileFormSchema } from "@/lib/input/profile";
import { createUploadedPhoto, photoIdsSchema } from "@/lib/photos";

export const TRUCK_TYPES = [
  "flatbed",
  "wheel_lift",
  "heavy_wrecker",
  "trailer",
  "service_vehicle",
] as const satisfies TruckType[];

export const PHOTO_FIELDS = [
  { name: "licence", apiField: "licenceDocumentId", kind: "licence", maxCount: 1 },
  { name: "vehicleDocument", apiField: "vehicleDocumentId", kind: "vehicle_doc", maxCount: 1 },
  { name: "truckPhotos", apiField: "truckPhotoIds", kind: "truck_photo", maxCount: 4 },
] as const;

const singlePhotoIdSchema = photoIdsSchema.transform(([id]) => id).pipe(z.string("photo_required"));

export const applicationFormSchema = z
  .object({
    legalName: profileFormSchema.shape.name,
    taxId: taxIdSchema,
    baseCity: z
      .custom<City | null>()
      .transform((city) => city?.ibgeCode)
      .pipe(z.string("selection_required")),
    truckType: z.enum(TRUCK_TYPES).nullable().pipe(z.enum(TRUCK_TYPES, "selection_required")),
    truckPlate: plateSchema,
    licence: singlePhotoIdSchema,
    vehicleDocument: singlePhotoIdSchema,
    truckPhotos: photoIdsSchema.pipe(z.array(z.string()).min(1, "photo_required")),
    services: z.array(z.enum(SERVICES)).min(1, "selection_required"),
    classes: z.array(z.enum(VEHICLE_CLASSES)).min(1, "selection_required"),
  })
  .transform(
    ({ baseCity, licence, vehicleDocument, truckPhotos, ...fields }): ApplicationInput => ({
      ...fields,
      baseCityIbgeCode: baseCity,
      licenceDocumentId: licence,
      vehicleDocumentId: vehicleDocument,
      truckPhotoIds: truckPhotos,
    }),
  );

export type ApplicationValues = z.input<typeof applicationFormSchema>;

/** Starts from the user's own name and CPF, which suit a self-employed professional. */
export function createInitialValues({ name, cpf }: User): ApplicationValues {
  return {
    legalName: name ?? "",
    taxId: maskTaxId(cpf ?? ""),
    baseCity: null,
    truckType: null,
    truckPlate: "",
    licence: [],
    vehicleDocument: [],
    truckPhotos: [],
    services: [],
    classes: [],
  };
}

export function convertProfileToValues(profile: ReviewedProfile): ApplicationValues {
  const { licenceDocumentId, vehicleDocumentId } = profile;
  return {
    legalName: profile.legalName,
    taxId: maskTaxId(profile.taxId),
    baseCity: profile.baseCity,
    truckType: profile.truckType,
    truckPlate: profile.truckPlate,
    licence: licenceDocumentId ? [createUploadedPhoto(licenceDocumentId)] : [],
    vehicleDocument: vehicleDocumentId ? [createUploadedPhoto(vehicleDocumentId)] : [],
    truckPhotos: profile.truckPhotoIds.map(createUploadedPhoto),
    services: profile.services,
    classes: profile.classes,
  };
}
