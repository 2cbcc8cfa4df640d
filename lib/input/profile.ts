import { z } from "zod";
import { cpfSchema } from "./identifiers";
import { createRequiredTextSchema } from "./text";

export const profileFormSchema = z.object({
  name: createRequiredTextSchema(100).min(2, "too_short"),
  cpf: cpfSchema,
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
