import { z } from "zod";
import { createTextSchema } from "../core/validation/common-schemas";

const MAX_REASON_LENGTH = 500;

export const reasonSchema = createTextSchema(MAX_REASON_LENGTH).min(1);
export const reasonInputSchema = z
  .object({ reason: reasonSchema })
  .meta({ id: "ReviewReasonInput" });
