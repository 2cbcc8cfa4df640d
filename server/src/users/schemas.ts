import { z } from "zod";
import { ROLES } from "../core/access";
import { createTextSchema, localeSchema, timestampSchema } from "../core/validation/common-schemas";
import { cpfSchema } from "../core/validation/identifier-schemas";

export const roleSchema = z.enum(ROLES).meta({ id: "Role" });

export const userSchema = z
  .object({
    id: z.uuid(),
    phone: z.string().nullable(),
    role: roleSchema.nullable(),
    name: z.string().nullable(),
    cpf: z.string().nullable(),
    locale: localeSchema,
    suspensionReason: z
      .string()
      .nullable()
      .meta({ description: "Null unless the user is suspended" }),
    createdAt: timestampSchema,
  })
  .meta({ id: "User" });

export const personNameSchema = createTextSchema(100)
  .overwrite((name) => name.replace(/\s+/g, " "))
  .min(2);

export const profileInputSchema = z
  .object({
    role: z.enum(["driver", "professional"]).optional(),
    name: personNameSchema,
    cpf: cpfSchema,
  })
  .meta({ id: "ProfileInput", description: "role is required until the user has one" });

export type ProfileInput = z.infer<typeof profileInputSchema>;
