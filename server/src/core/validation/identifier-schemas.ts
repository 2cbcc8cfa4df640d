import { isValidCnpj } from "@brazilian-utils/brazilian-utils/is-valid-cnpj";
import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";
import { isValidLicensePlate } from "@brazilian-utils/brazilian-utils/is-valid-license-plate";
import { z } from "zod";

const CPF_LENGTH = 11;
const ALPHANUMERIC = /^[A-Z\d]+$/;

/** Removes spaces, punctuation and the invisible direction marks that pasted text carries. */
function normalizeIdentifier(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\s./\p{Pd}\p{Cf}]/gu, "")
    .toUpperCase();
}

const identifierSchema = z.string().max(40).overwrite(normalizeIdentifier);

export const verificationCodeSchema = identifierSchema.refine(
  (code) => /^\d{6}$/.test(code),
  "invalid_code",
);

export const cpfSchema = identifierSchema.refine(
  (cpf) => ALPHANUMERIC.test(cpf) && isValidCpf(cpf),
  "invalid_cpf",
);

const cnpjSchema = identifierSchema.refine(
  (cnpj) => ALPHANUMERIC.test(cnpj) && isValidCnpj(cnpj, { version: 2 }),
);

/** A CPF, or a numeric or alphanumeric CNPJ. */
export const taxIdSchema = identifierSchema
  .refine((taxId) => taxId.length > CPF_LENGTH || cpfSchema.safeParse(taxId).success, "invalid_cpf")
  .refine(
    (taxId) => taxId.length <= CPF_LENGTH || cnpjSchema.safeParse(taxId).success,
    "invalid_cnpj",
  );

export const plateSchema = identifierSchema.refine(
  (plate) => ALPHANUMERIC.test(plate) && isValidLicensePlate(plate),
  "invalid_plate",
);
