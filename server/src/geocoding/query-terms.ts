import { sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { expandAbbreviation, extractTerms, isStreetType } from "./search-terms";
import { searchTerms } from "./tables";

const MAX_TERM_COUNT = 12;
/** A shorter word is an initial or unfinished, and has too many completions to look up. */
export const MIN_WORD_LENGTH = 3;
const CORRECTABLE_WORD = /^[a-z]{2,}$/;
/** A shorter word is one edit from the start of very many terms. */
const MIN_CORRECTABLE_PREFIX_LENGTH = 5;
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
    for (const letter of LETTERS) {
      edits.add(head + letter + tail.slice(1)).add(head + letter + tail);
    }
  }
  return [...edits].filter((edit) => edit !== word && !isShortWord(edit));
}

function isMistypedStreetType({ typed }: QueryTerm): boolean {
  return listSingleEdits(typed).some(
    (edit) => edit.length >= MIN_CORRECTABLE_STREET_TYPE_LENGTH && isStreetType(edit),
  );
}

/** Maps each of `words` that starts a term of some place name to the first such term. */
async function findCompletions(
  { database }: AppContext,
  words: string[],
): Promise<Map<string, string>> {
  const { rows } = await database.execute<{ word: string; term: string }>(sql`
    select word, term from unnest(${sql.param(words)}::text[]) word,
      lateral (select term from ${searchTerms} where term ~>=~ word and term ~<~ (word || '~')
        order by term using ~<~ limit 1) completion`);
  return new Map(rows.map(({ word, term }) => [word, term]));
}

function selectCorrections(
  { typed, isPrefix }: QueryTerm,
  completions: Map<string, string>,
): string[] {
  const edits = listSingleEdits(typed).filter((edit) => completions.has(edit));
  const allowsPrefixes = isPrefix && typed.length >= MIN_CORRECTABLE_PREFIX_LENGTH;
  return allowsPrefixes ? edits : edits.filter((edit) => completions.get(edit) === edit);
}

/** Adds the spellings one typo away: to the unknown words, or to every word if all are known. */
export async function addCorrections(
  context: AppContext,
  terms: QueryTerm[],
): Promise<QueryTerm[]> {
  const [firstTerm, ...otherTerms] = terms;
  if (firstTerm && isMistypedStreetType(firstTerm)) return otherTerms;

  const words = terms.map(({ typed }) => typed);
  const knownWords = await findCompletions(context, words);
  const unknownWords = words.filter(
    (word) => !knownWords.has(word) && CORRECTABLE_WORD.test(word) && !isShortWord(word),
  );
  const suspectWords = unknownWords.length > 0 ? unknownWords : words;
  const completions = await findCompletions(context, suspectWords.flatMap(listSingleEdits));
  return terms.map((term) => ({
    ...term,
    spellings: [...term.spellings, ...selectCorrections(term, completions)],
  }));
}
