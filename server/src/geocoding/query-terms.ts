import { sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { expandAbbreviation, extractTerms, isStreetType } from "./search-terms";
import { searchTerms } from "./tables";

const MAX_TERM_COUNT = 12;
/** A shorter word is an initial or unfinished, and has too many completions to look up. */
export const MIN_WORD_LENGTH = 3;
const CORRECTABLE_WORD = /^[a-z]{3,}$/;
/** Shorter street types are one edit away from names: "Rui" from "rua". */
const MIN_CORRECTABLE_STREET_TYPE_LENGTH = 7;
const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];

export interface QueryTerm {
  typed: string;
  /** The alternatives that match: as typed, unabbreviated and corrected. */
  spellings: string[];
  isPrefix: boolean;
}

function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

export function isShortWord(word: string): boolean {
  return word.length < MIN_WORD_LENGTH && !isNumber(word);
}

export function buildQueryTerms(text: string): QueryTerm[] {
  return extractTerms(text)
    .slice(0, MAX_TERM_COUNT)
    .map((typed, index, words) => ({
      typed,
      spellings: [...new Set([typed, expandAbbreviation(typed)])],
      isPrefix: (index === words.length - 1 && !isNumber(typed)) || isShortWord(typed),
    }));
}

/** Returns the words that differ by one deleted, swapped, replaced or inserted letter. */
function listSingleEdits(word: string): string[] {
  if (!CORRECTABLE_WORD.test(word)) return [];

  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const [head, tail] = [word.slice(0, index), word.slice(index)];
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS)
      edits.add(head + letter + tail.slice(1)).add(head + letter + tail);
  }
  return [...edits].filter((edit) => edit !== word && !isShortWord(edit));
}

function isMistypedStreetType({ typed }: QueryTerm): boolean {
  return listSingleEdits(typed).some(
    (edit) => edit.length >= MIN_CORRECTABLE_STREET_TYPE_LENGTH && isStreetType(edit),
  );
}

/** Returns those of `words` with which some term of a place name starts. */
async function filterKnownWords({ database }: AppContext, words: string[]): Promise<string[]> {
  const { rows } = await database.execute<{ word: string }>(sql`
    select word from unnest(${sql.param(words)}::text[]) word,
      lateral (select from ${searchTerms} where term ~>=~ word and term ~<~ (word || '~')
        order by term using ~<~ limit 1) known`);
  return rows.map(({ word }) => word);
}

/** Adds the spellings one typo away: to the unknown words, or to every word if all are known. */
export async function addCorrections(
  context: AppContext,
  terms: QueryTerm[],
): Promise<QueryTerm[]> {
  const [firstTerm, ...otherTerms] = terms;
  if (firstTerm && isMistypedStreetType(firstTerm)) return otherTerms;

  const knownWords = await filterKnownWords(
    context,
    terms.map(({ typed }) => typed),
  );
  const hasUnknownWord = knownWords.length < terms.length;
  const editsByTerm = terms.map(({ typed }) =>
    hasUnknownWord && knownWords.includes(typed) ? [] : listSingleEdits(typed),
  );
  const knownEdits = new Set(await filterKnownWords(context, editsByTerm.flat()));
  return terms.map((term, index) => {
    const corrections = editsByTerm[index]?.filter((edit) => knownEdits.has(edit)) ?? [];
    return { ...term, spellings: [...term.spellings, ...corrections] };
  });
}
