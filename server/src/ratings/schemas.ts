import { z } from "zod";
import { createPageSchema } from "../core/http/pagination";
import { createTextSchema, timestampSchema } from "../core/validation/common-schemas";

const MAX_COMMENT_LENGTH = 500;

export const ratingInputSchema = z
  .object({
    stars: z.int().min(1).max(5),
    comment: createTextSchema(MAX_COMMENT_LENGTH).nullish(),
  })
  .meta({ id: "RatingInput" });

const ratingShape = {
  id: z.uuid(),
  stars: z.int(),
  comment: z.string().nullable(),
  createdAt: timestampSchema,
};

export const ratingSchema = z
  .object({ ...ratingShape, editableUntil: timestampSchema })
  .meta({ id: "Rating" });

const receivedRatingSchema = z
  .object({ ...ratingShape, authorFirstName: z.string().nullable() })
  .meta({ id: "ReceivedRating" });

export const ratingPageSchema = createPageSchema(receivedRatingSchema)
  .extend({
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
    distribution: z
      .array(z.object({ stars: z.int(), count: z.int() }))
      .meta({ description: "From 5 stars to 1" }),
  })
  .meta({ id: "RatingPage" });

export type RatingInput = z.infer<typeof ratingInputSchema>;
export type Rating = z.infer<typeof ratingSchema>;
export type ReceivedRating = z.infer<typeof receivedRatingSchema>;
export type RatingPage = z.infer<typeof ratingPageSchema>;
