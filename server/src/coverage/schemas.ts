import { z } from "zod";
import { pageQuerySchema } from "../core/http/pagination";
import { createTextSchema } from "../core/validation/common-schemas";
import { STATES } from "../geodata/states";
import { reviewActionSchema } from "../review/review-actions";

const MAX_QUERY_LENGTH = 100;

export const ibgeCodeSchema = z.string().regex(/^\d{7}$/);
export const stateCodeSchema = z
  .string()
  .refine((stateCode) => STATES.some(({ code }) => code === stateCode));

export const citySchema = z
  .object({
    ibgeCode: z.string(),
    city: z.string(),
    state: z.string(),
    isActive: z.boolean().meta({ description: "Whether Pisca covers the city" }),
  })
  .meta({ id: "City" });

export type City = z.infer<typeof citySchema>;

export const coverageCitySchema = citySchema
  .extend({ latestAction: reviewActionSchema.nullable() })
  .meta({ id: "CoverageCity" });

export type CoverageCity = z.infer<typeof coverageCitySchema>;

export const coverageStateSchema = z
  .object({
    state: z.string(),
    name: z.string(),
    activeCityCount: z.int(),
    cityCount: z.int(),
    latestAction: reviewActionSchema.nullable(),
  })
  .meta({ id: "CoverageState" });

export type CoverageState = z.infer<typeof coverageStateSchema>;

export const coverageInputSchema = z
  .object({ isActive: z.boolean() })
  .meta({ id: "CoverageInput" });

export const citySearchQuerySchema = z.object({ query: createTextSchema(MAX_QUERY_LENGTH) });

export const coverageCityQuerySchema = pageQuerySchema.extend({
  cursor: ibgeCodeSchema.optional(),
  state: stateCodeSchema.optional(),
  query: citySearchQuerySchema.shape.query.optional(),
});

export type CoverageCityQuery = z.infer<typeof coverageCityQuerySchema>;
