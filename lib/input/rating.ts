import { z } from "zod";
import { createOptionalTextSchema } from "./text";

export const MAX_COMMENT_LENGTH = 500;

export const ratingFormSchema = z.object({
  /** 0 until the driver chooses. */
  stars: z.number().min(1, "selection_required"),
  comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
});
