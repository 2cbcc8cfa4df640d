/** Lowercase words without accents or punctuation: "São João del-Rei" → "sao joao del rei". */
export function normalizeName(name: string): string {
  return name
    .replace(/[ºª]/g, "")
    .normalize("NFKD")
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .toLowerCase()
    .replace(/[^a-z\d]+/g, " ")
    .trim();
}
