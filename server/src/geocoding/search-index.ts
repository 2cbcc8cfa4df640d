// A place's search vector has three kinds of lexeme: the terms of its name ("paulista"), the terms
// of its district, city and state ("@paulo"), and the grid cell that contains it ("#-95/-187").
import { sql } from "drizzle-orm";
import type { Coordinates } from "../core/coordinates";
import type { Database } from "../core/database/client";
import { getStateName } from "../geodata/states";
import type { QueryTerm } from "./query-terms";
import { extractExpandedTerms } from "./search-terms";
import { type PlaceRow, places, searchTerms } from "./tables";

const CELL_SIZE_DEGREES = 0.2;

export type PlaceInput = Coordinates &
  Pick<PlaceRow, "id" | "kind" | "name" | "district" | "ibgeCode"> & {
    city: string;
    state: string;
  };

export function isAreaKind(kind: PlaceRow["kind"]): boolean {
  return kind === "city" || kind === "district";
}

function formatCellLexeme({ lat, lng }: Coordinates): string {
  return `'#${Math.floor(lat / CELL_SIZE_DEGREES)}/${Math.floor(lng / CELL_SIZE_DEGREES)}'`;
}

function buildPlaceRecord(place: PlaceInput): object {
  const nameTerms = extractExpandedTerms(place.name);
  const areaNames = [place.district ?? "", place.city, place.state];
  // After a street, "São Paulo" means the city, so only areas are indexed with their state's name.
  if (isAreaKind(place.kind)) areaNames.push(getStateName(place.state));
  const lexemes = [
    ...nameTerms,
    ...areaNames.flatMap(extractExpandedTerms).map((term) => `@${term}`),
    formatCellLexeme(place),
  ];
  return { ...place, nameTerms, searchVector: lexemes.join(" ") };
}

export async function insertPlaces(
  database: Database,
  inputs: PlaceInput[],
  { isImported }: Pick<PlaceRow, "isImported">,
): Promise<void> {
  await database.execute(sql`
    insert into ${places}
      (id, kind, is_imported, name, district, ibge_code, location, name_terms, search_vector)
    select id, kind, ${isImported}, name, district, "ibgeCode", ST_Point(lng, lat, 4326), "nameTerms", "searchVector"
    from json_to_recordset(${JSON.stringify(inputs.map(buildPlaceRecord))}) as place(
      id int, kind place_kind, name text, district text, "ibgeCode" text, lat float, lng float,
      "nameTerms" text[], "searchVector" tsvector)`);
}

export async function rebuildSearchTerms(database: Database): Promise<void> {
  await database.delete(searchTerms);
  await database.execute(
    sql`insert into ${searchTerms} select distinct unnest(name_terms) from ${places}`,
  );
}

/** Builds the tsquery that finds each of `terms` in a place's name or area, and one in its name. */
export function buildTermsQuery(terms: QueryTerm[]): string {
  const formatTerm = ({ spellings, isPrefix }: QueryTerm, marker: string): string =>
    spellings.map((spelling) => `${marker}${spelling}${isPrefix ? ":*" : ""}`).join(" | ");
  const nameClause = terms.map((term) => formatTerm(term, "")).join(" | ");
  if (terms.length === 1) return `(${nameClause})`;

  const termClauses = terms.map((term) => `${formatTerm(term, "")} | ${formatTerm(term, "@")}`);
  return [nameClause, ...termClauses].map((clause) => `(${clause})`).join(" & ");
}

/** Builds the tsquery for the cell of `position` and its eight neighbours: at least 20 km around. */
export function buildVicinityQuery({ lat, lng }: Coordinates): string {
  const offsets = [-CELL_SIZE_DEGREES, 0, CELL_SIZE_DEGREES];
  const lexemes = offsets.flatMap((latOffset) =>
    offsets.map((lngOffset) => formatCellLexeme({ lat: lat + latOffset, lng: lng + lngOffset })),
  );
  return `(${lexemes.join(" | ")})`;
}
