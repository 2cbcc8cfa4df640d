import { normalizeName } from "../geodata/normalize-name";

const MAX_TERM_LENGTH = 24;

const EXPANSION_BY_ABBREVIATION = new Map(
  Object.entries({
    alm: "almirante",
    brig: "brigadeiro",
    cap: "capitao",
    cel: "coronel",
    cons: "conselheiro",
    dep: "deputado",
    dr: "doutor",
    dra: "doutora",
    eng: "engenheiro",
    gal: "general",
    gen: "general",
    gov: "governador",
    jd: "jardim",
    lgo: "largo",
    mal: "marechal",
    pca: "praca",
    pq: "parque",
    pres: "presidente",
    prof: "professor",
    profa: "professora",
    sen: "senador",
    sra: "senhora",
    sta: "santa",
    sto: "santo",
    visc: "visconde",
    vl: "vila",
  }),
);

/** People omit and confuse these, so "Rua Paulista" finds Avenida Paulista. */
const ABBREVIATIONS_BY_STREET_TYPE = {
  alameda: ["al"],
  avenida: ["av", "avda"],
  estrada: ["est", "estr"],
  rodovia: ["rod"],
  rua: ["r"],
  travessa: ["tv", "trav"],
  viaduto: ["vd"],
};
const STREET_TYPE_BY_SPELLING = new Map(
  Object.entries(ABBREVIATIONS_BY_STREET_TYPE).flatMap(([type, abbreviations]) =>
    [type, ...abbreviations].map((spelling) => [spelling, type]),
  ),
);
export const CONNECTIVES = new Set("d de da das do dos e".split(" "));

/** Returns the words that identify a place: "Av. Brig. Faria Lima" → brig, faria, lima. */
export function extractTerms(text: string): string[] {
  const words = normalizeName(text)
    .replace(/\b([a-z]{2,3})(\d{3})\b/g, "$1 $2")
    .split(" ")
    .filter((word) => word !== "")
    .map((word) => word.slice(0, MAX_TERM_LENGTH));
  const terms = words.filter(
    (word, index) => !CONNECTIVES.has(word) && !(index === 0 && isStreetType(word)),
  );
  return terms.length > 0 ? terms : words;
}

export function expandAbbreviation(term: string): string {
  return EXPANSION_BY_ABBREVIATION.get(term) ?? term;
}

export function extractExpandedTerms(text: string): string[] {
  return extractTerms(text).map(expandAbbreviation);
}

export function isStreetType(word: string): boolean {
  return STREET_TYPE_BY_SPELLING.has(word);
}

/** "Av. Paulista" → avenida. A word on its own, such as "al", may be the start of any name. */
export function findStreetType(text: string): string | undefined {
  const [firstWord = "", secondWord] = normalizeName(text).split(" ");
  return secondWord && STREET_TYPE_BY_SPELLING.get(firstWord);
}

/** Equal for the spellings of one name, such as "Av. Paulista" and "Avenida Paulista". */
export function getNameKey(name: string): string {
  return [findStreetType(name), ...extractExpandedTerms(name)].join(" ");
}
