// A place's search vector has three kinds of lexeme: the terms of its name ("paulista"), the terms
// of its district, city and state ("@paulo"), and the grid cell that contains it ("#-95/-187").
import { sql } from "drizzle-orm";
import type { Coordinates } from "../core/coordinates";
import type { Database } from "../core/database/client";
import { expandAbbreviation, extractTerms } from "./search-terms";
import { type PlaceRow, places, searchTerms } from "./tables";

const CELL_SIZE_DEGREES = 0.2;

export type PlaceInput = Coordinates &
  Pick<PlaceRow, "id" | "kind" | "name" | "district" | "ibgeCode"> & {
    city: string;
    state: string;
  };

function formatCellLexeme({ lat, lng }: Coordinates): string {
  return `'#${Math.floor(lat / CELL_SIZE_DEGREES)}/${Math.floor(lng / CELL_SIZE_DEGREES)}'`;
}

function buildPlaceRecord(place: PlaceInput): object {
  const nameTerms = extractTerms(place.name).map(expandAbbreviation);
  const areaTerms = [place.district ?? "", place.city, place.state].flatMap(extractTerms);
  const lexemes = [
    ...nameTerms,
    ...areaTerms.map((term) => `@${expandAbbreviation(term)}`),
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
