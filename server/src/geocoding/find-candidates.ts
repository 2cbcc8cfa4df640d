import { type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { toGeography } from "../core/database/columns";
import { coverageAreas } from "../coverage/tables";
import type { Area } from "./find-area";
import { buildExactQuery, buildIndexQueries, type IndexQueries } from "./lexemes";
import type { QueryTerm } from "./query-terms";
import { type PlaceRow, places } from "./tables";

/** Bounds the work for a word as common as "José"; the next word that is typed narrows the search. */
export const MAX_SCANNED_ROW_COUNT = 500;
const MAX_CANDIDATE_COUNT_PER_SCOPE = 40;

export type Candidate = Pick<PlaceRow, "id" | "kind" | "name" | "nameTerms"> & Area & Coordinates;

export interface CandidateFilter {
  position?: Coordinates;
  /** "areas" are cities and districts; "streets" are all other places. */
  kinds: "areas" | "streets" | "all";
}

function selectMatches(condition: SQL): SQL {
  return sql`select id, kind, name, name_terms, district, ibge_code, location from ${places} where ${condition}`;
}

/** Searches near the user only if the search of the whole country was cut off. */
function selectStreetLevelMatches(exactQuery: string, indexQueries: IndexQueries): SQL {
  // ts_match_vq is @@ without the index. Materializing keeps the limit from causing a table scan.
  const selectFirstMatches = (indexQuery: string): SQL => sql`
    with matches as materialized (${selectMatches(sql`kind not in ('city', 'district')
      and search_vector @@ ${indexQuery}::tsquery and ts_match_vq(search_vector, ${exactQuery}::tsquery)`)})
    select * from matches limit ${MAX_SCANNED_ROW_COUNT}`;

  const anywhere = selectFirstMatches(indexQueries.anywhere);
  if (!indexQueries.nearby) return anywhere;
  return sql`
    with anywhere as (${anywhere})
    select * from anywhere
    union all
    select * from (${selectFirstMatches(indexQueries.nearby)}) nearby
    where (select count(*) from anywhere) = ${MAX_SCANNED_ROW_COUNT} and id not in (select id from anywhere)`;
}

/** Cities, districts and other places are shortlisted separately, so no kind crowds out another. */
function selectScopes(terms: QueryTerm[], { position, kinds }: CandidateFilter): SQL[] {
  const exactQuery = buildExactQuery(terms);
  const areaKinds = kinds === "streets" ? [] : ["city", "district"];
  const scopes = areaKinds.map((kind) =>
    selectMatches(sql`kind = ${kind} and search_vector @@ ${exactQuery}::tsquery`),
  );
  if (kinds === "areas") return scopes;
  return [...scopes, selectStreetLevelMatches(exactQuery, buildIndexQueries(terms, position))];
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
      select * from (${scope}) scope
      order by name_terms <@ ${spellings}::text[] desc, ${tiebreaker} limit ${MAX_CANDIDATE_COUNT_PER_SCOPE})`,
  );
  const { rows } = await database.execute<Candidate>(sql`
    select id, kind, name, name_terms as "nameTerms", district, ibge_code as "ibgeCode", area.*,
      ST_Y(location::geometry) as lat, ST_X(location::geometry) as lng
    from (${sql.join(shortlists, sql` union all `)}) place, lateral (
      select city, state, is_active as "isActive" from ${coverageAreas} where ibge_code = place.ibge_code limit 1
    ) area`);
  return rows;
}
