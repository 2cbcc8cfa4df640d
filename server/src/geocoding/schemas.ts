import { z } from "zod";
import { latitudeSchema, longitudeSchema } from "../core/coordinates";
import { createQueryNumberSchema, createTextSchema } from "../core/validation/common-schemas";

/** Long enough for a pasted map link. */
const MAX_QUERY_LENGTH = 2000;

const addressTextSchema = z.object({
  label: z.string().meta({ description: "The whole address on one line" }),
  title: z.string().meta({ description: "The most precise part of the address" }),
  subtitle: z.string().nullable().meta({ description: "The area that contains it" }),
});

export type AddressText = z.infer<typeof addressTextSchema>;

export const placeSchema = addressTextSchema
  .extend({
    kind: z
      .enum([
        "city",
        "district",
        "street",
        "highway",
        "fuel_station",
        "repair_shop",
        "address",
        "postcode",
        "km_marker",
        "coordinates",
        "fallback",
      ])
      .meta({
        id: "PlaceKind",
        description:
          "A fallback is unknown text, kept as typed and located at its district or city",
      }),
    lat: z.number(),
    lng: z.number(),
    ibgeCode: z.string().nullable().meta({ description: "Null outside every municipality" }),
    isCovered: z.boolean(),
    requiresPinConfirmation: z
      .boolean()
      .meta({ description: "The position is approximate, so the user confirms or moves the pin" }),
  })
  .meta({ id: "Place" });

export type Place = z.infer<typeof placeSchema>;

export const reverseGeocodingResultSchema = placeSchema
  .pick({ label: true, title: true, subtitle: true, ibgeCode: true, isCovered: true })
  .meta({ id: "ReverseGeocodingResult" });

export type ReverseGeocodingResult = z.infer<typeof reverseGeocodingResultSchema>;

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const placeSearchQuerySchema = coordinatesQuerySchema
  .partial()
  .extend({ query: createTextSchema(MAX_QUERY_LENGTH).min(1) });

export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;
