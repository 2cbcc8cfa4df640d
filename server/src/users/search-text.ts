import { and, type AnyColumn, type SQL, sql } from "drizzle-orm";

/** Reduces `text` to lowercase unaccented letters, digits and spaces. */
export function buildSearchText(text: SQL): SQL {
  return sql`regexp_replace(lower(normalize(${text}, NFKD)), '[^a-z0-9 ]', '', 'g')`;
}

/** A query without letters is one phone number or CPF, whatever its punctuation. */
function splitSearchTerms(query: string): string[] {
  // Leading zeros are dropped, because the trunk prefix in "011 9..." is not stored.
  const text = /\p{L}/u.test(query) ? query : query.replace(/\P{N}/gu, "").replace(/^0+(?=.)/, "");
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Selects the rows whose `column`, made by buildSearchText, contains every term of `query`. */
export function matchSearchQuery(column: AnyColumn, query: string): SQL | undefined {
  if (query === "") return undefined;
  const conditions = splitSearchTerms(query).map(
    (term) => sql`${column} like '%' || nullif(${buildSearchText(sql`${term}::text`)}, '') || '%'`,
  );
  return and(...conditions) ?? sql`false`;
}
