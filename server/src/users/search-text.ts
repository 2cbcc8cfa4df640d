import { and, type AnyColumn, type SQL, sql } from "drizzle-orm";

const TRIGRAM_LENGTH = 3;

/** Reduces `text` to lowercase unaccented letters, digits and spaces. */
export function buildSearchText(text: SQL): SQL {
  return sql`regexp_replace(lower(normalize(${text}, NFKD)), '[^a-z0-9 ]', '', 'g')`;
}

/** A query without letters is one phone number or CPF, whatever its punctuation. */
function splitSearchTerms(query: string): string[] {
  // Leading zeros are dropped, because the trunk prefix in "011 9..." is not stored.
  const text = /\p{L}/u.test(query) ? query : query.replace(/\P{N}/gu, "").replace(/^0+(?=.)/, "");
  return text.replace(/[^\p{L}\p{N}\s]/gu, "").match(/\S+/g) ?? [];
}

function matchSearchTerm(column: AnyColumn, term: string): SQL {
  const text = sql`nullif(${buildSearchText(sql`${term}::text`)}, '')`;
  if (term.length >= TRIGRAM_LENGTH) return sql`${column} like '%' || ${text} || '%'`;
  // A trigram index finds a shorter term only at the start of a word.
  return sql`(${column} like ${text} || '%' or ${column} like '% ' || ${text} || '%')`;
}

/** Selects the rows whose `column`, made by buildSearchText, contains every term of `query`. */
export function matchSearchQuery(column: AnyColumn, query: string): SQL | undefined {
  if (query === "") return undefined;
  return and(...splitSearchTerms(query).map((term) => matchSearchTerm(column, term))) ?? sql`false`;
}
