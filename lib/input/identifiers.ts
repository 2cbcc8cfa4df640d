import { formatCnpj } from "@brazilian-utils/brazilian-utils/format-cnpj";
import { formatCpf } from "@brazilian-utils/brazilian-utils/format-cpf";
import { isValidCnpj } from "@brazilian-utils/brazilian-utils/is-valid-cnpj";
import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";
import { isValidLicensePlate } from "@brazilian-utils/brazilian-utils/is-valid-license-plate";
import { z } from "zod";

export const VERIFICATION_CODE_LENGTH = 6;
const CPF_PREFIX = /^\d{0,11}$/;
const CNPJ_PREFIX = /^[A-Z\d]{0,14}$/;
// Spaces, punctuation, typographic dashes and the invisible direction marks of pasted text.
const SEPARATORS = /[\s./\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export function normalizeIdentifier(text: string): string {
  return text.normalize("NFKC").replace(SEPARATORS, "").toUpperCase();
}

const identifierSchema = z.string().overwrite(normalizeIdentifier).min(1, "required");

export const verificationCodeSchema = identifierSchema
  .regex(/^\d+$/, "invalid_code")
  .length(VERIFICATION_CODE_LENGTH, "invalid_code");

export const cpfSchema = identifierSchema.refine(
  (cpf) => CPF_PREFIX.test(cpf) && isValidCpf(cpf),
  "invalid_cpf",
);

/** A CPF, or a numeric or alphanumeric CNPJ. */
export const taxIdSchema = identifierSchema
  .refine((taxId) => !CPF_PREFIX.test(taxId) || isValidCpf(taxId), "invalid_cpf")
  .refine(
    (taxId) =>
      CPF_PREFIX.test(taxId) || (CNPJ_PREFIX.test(taxId) && isValidCnpj(taxId, { version: 2 })),
    "invalid_cnpj",
  );

export const plateSchema = identifierSchema
  .regex(/^[A-Z\d]+$/, "invalid_plate")
  .refine(isValidLicensePlate, "invalid_plate");

/** Formats a partial or whole CPF or CNPJ. Other text is returned as typed, never truncated. */
export function maskTaxId(text: string): string {
  const taxId = normalizeIdentifier(text);
  if (CPF_PREFIX.test(taxId)) return formatCpf(taxId);
  return CNPJ_PREFIX.test(taxId) ? formatCnpj(taxId, { version: 2 }) : text;
}

/** Formats a partial or whole CPF. Other text is returned as typed, never truncated. */
export function maskCpf(text: string): string {
  return CPF_PREFIX.test(normalizeIdentifier(text)) ? maskTaxId(text) : text;
}
