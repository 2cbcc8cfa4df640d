import { type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { toGeography } from "../core/database/columns";
import { coverageAreas } from "../coverage/tables";
import type { Area } from "./describe-area";
import { isShortWord, type QueryTerm } from "./query-terms";
import { buildTermsQuery, buildVicinityQuery } from "./search-index";
import { type PlaceRow, places } from "./tables";

/** Bounds the work for a word as common as "José"; the next word that is typed narrows the search. */
const MAX_SCANNED_ROW_COUNT = 500;
const MAX_CANDIDATE_COUNT_PER_SCOPE = 40;

export type Candidate = Pick<PlaceRow, "id" | "kind" | "name" | "nameTerms"> & Area & Coordinates;

export interface CandidateFilter {
  position?: Coordinates;
  /** Only cities and districts. */
  isAreaSearch?: boolean;
}

/** Returns one query for each scope: cities, districts, the other places anywhere, and those nearby. */
function selectScopes(terms: QueryTerm[], { position, isAreaSearch }: CandidateFilter): SQL[] {
  const termsQuery = buildTermsQuery(terms);
  const areas = ["city", "district"].map(
    (kind) =>
      sql`select * from ${places} where kind = ${kind} and search_vector @@ ${termsQuery}::tsquery`,
  );
  const longTerms = terms.filter(({ typed }) => !isShortWord(typed));
  if (isAreaSearch || longTerms.length === 0) return areas;

  const indexQueries = [buildTermsQuery(longTerms)];
  if (position)
    indexQueries.push(`${buildTermsQuery(longTerms)} & ${buildVicinityQuery(position)}`);
  // ts_match_vq is @@ without the index. The materialized query keeps the limit from causing a table scan.
  const otherPlaces = indexQueries.map(
    (indexQuery) => sql`
      with matches as materialized (
        select id, kind, name, name_terms, district, ibge_code, location from ${places}
        where kind not in ('city', 'district') and search_vector @@ ${indexQuery}::tsquery
          and ts_match_vq(search_vector, ${termsQuery}::tsquery))
      select * from matches limit ${MAX_SCANNED_ROW_COUNT}`,
  );
  return [...areas, ...otherPlaces];
}

/** Returns the places that match every term, unranked. */
export async function findCandidates(
  { database }: AppContext,
  terms: QueryTerm[],
  filter: CandidateFilter,
): Promise<Candidate[]> {
  if (terms.length === 0) return [];

  const spellings = sql.param(terms.flatMap((term) => term.spellings));
  const tiebreaker = filter.position
    ? sql`location <-> ${toGeography(filter.position)}`
    : sql`length(name)`;
  const shortlists = selectScopes(terms, filter).map(
    (scope) => sql`(
      select id, kind, name, name_terms, district, ibge_code, location::geometry as point from (${scope}) scope
      order by name_terms <@ ${spellings}::text[] desc, ${tiebreaker}
      limit ${MAX_CANDIDATE_COUNT_PER_SCOPE})`,
  );
  const { rows } = await database.execute<Candidate>(sql`
    select distinct on (place.id) place.id, kind, name, name_terms as "nameTerms", district,
      ibge_code as "ibgeCode", city, state, is_active as "isActive", ST_Y(point) as lat, ST_X(point) as lng
    from (${sql.join(shortlists, sql` union all `)}) place join ${coverageAreas} using (ibge_code)`);
  return rows;
}
