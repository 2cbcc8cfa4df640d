// The search vector of Avenida Paulista has these kinds of lexeme:
//   paulista          a term of its name
//   @paulo            a term of its district, city or state
//   pau* and @pau*    a prefix of either, because a GIN index is slow at the prefix operator :*
//   #-236/-467/pau    its grid cell with the start of a term of its name
import type { Coordinates } from "../core/coordinates";
import { isShortWord, MIN_WORD_LENGTH, type QueryTerm } from "./query-terms";

const CELL_SIZE_DEGREES = 0.1;
const MAX_PREFIX_LENGTH = 5;

function listTermLexemes(term: string): string[] {
  const prefixes = Array.from(
    term.slice(0, MAX_PREFIX_LENGTH),
    (_, index) => `${term.slice(0, index + 1)}*`,
  );
  return [term, ...prefixes];
}

function formatCellLexeme({ lat, lng }: Coordinates, term: string): string {
  const cell = `${Math.floor(lat / CELL_SIZE_DEGREES)}/${Math.floor(lng / CELL_SIZE_DEGREES)}`;
  return `#${cell}/${term.slice(0, MIN_WORD_LENGTH)}`;
}

export function buildSearchVector(
  nameTerms: string[],
  areaTerms: string[],
  location: Coordinates,
): string {
  return [
    ...nameTerms.flatMap(listTermLexemes),
    ...areaTerms.flatMap(listTermLexemes).map((lexeme) => `@${lexeme}`),
    ...nameTerms.map((term) => formatCellLexeme(location, term)),
  ].join(" ");
}

/** Builds the tsquery that finds each of `terms` in a place's name or area, and one in its name. */
function buildQuery(terms: QueryTerm[], formatPrefix: (prefix: string) => string): string {
  const nameClauses = terms.map(({ spellings, isPrefix }) =>
    isPrefix ? spellings.map(formatPrefix) : spellings,
  );
  const termClauses = nameClauses.map((lexemes) =>
    lexemes.flatMap((lexeme) => [lexeme, `@${lexeme}`]),
  );
  const clauses = terms.length === 1 ? nameClauses : [nameClauses.flat(), ...termClauses];
  return clauses.map((lexemes) => `(${[...new Set(lexemes)].join(" | ")})`).join(" & ");
}

export function buildExactQuery(terms: QueryTerm[]): string {
  return buildQuery(terms, (prefix) => `${prefix}:*`);
}

/** Fast tsqueries whose results buildExactQuery then filters. */
export interface IndexQueries {
  anywhere: string;
  /** Limited to the nine cells around the user. */
  nearby?: string;
}

export function buildIndexQueries(terms: QueryTerm[], position?: Coordinates): IndexQueries {
  const firstTerm = terms.find(({ typed }) => !isShortWord(typed));
  // One or two letters start too many names, so on their own they match whole words, as in "Rua B".
  if (!firstTerm) return { anywhere: buildQuery(terms, (word) => word) };

  const anywhere = buildQuery(terms, (prefix) => `${prefix.slice(0, MAX_PREFIX_LENGTH)}*`);
  if (!position) return { anywhere };

  const offsets = [-CELL_SIZE_DEGREES, 0, CELL_SIZE_DEGREES];
  const cellLexemes = offsets
    .flatMap((north) =>
      offsets.map((east) => ({ lat: position.lat + north, lng: position.lng + east })),
    )
    .flatMap((cell) => firstTerm.spellings.map((spelling) => formatCellLexeme(cell, spelling)));
  return { anywhere, nearby: `${anywhere} & (${[...new Set(cellLexemes)].join(" | ")})` };
}
