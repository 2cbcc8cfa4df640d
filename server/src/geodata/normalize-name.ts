/** Lowercase words without accents or punctuation: "Santa Bárbara d’Oeste" → "santa barbara d oeste". */
export function normalizeName(name: string): string {
  return name
    .replace(/[ºª]/g, "")
    .normalize("NFKD")
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .toLowerCase()
    .replace(/[^a-z\d]+/g, " ")
    .trim();
}
