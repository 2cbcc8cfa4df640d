import type { City } from "@/lib/api/generated";
import { cpfSchema } from "@/lib/input/identifiers";

/** "São Paulo – SP". */
export function formatCity({ city, state }: City): string {
  return `${city} – ${state}`;
}

export function getTaxIdLabel(taxId: string): "CPF" | "CNPJ" {
  return cpfSchema.safeParse(taxId).success ? "CPF" : "CNPJ";
}
