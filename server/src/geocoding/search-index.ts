import { sql } from "drizzle-orm";
import type { Coordinates } from "../core/coordinates";
import type { Database } from "../core/database/client";
import { getStateName } from "../geodata/states";
import { buildSearchVector } from "./lexemes";
import { extractExpandedTerms } from "./search-terms";
import { type PlaceRow, places, searchTerms } from "./tables";

export type PlaceInput = Coordinates &
  Pick<PlaceRow, "id" | "kind" | "name" | "district" | "ibgeCode"> & {
    city: string;
    state: string;
  };

function isAreaKind(kind: PlaceRow["kind"]): boolean {
  return kind === "city" || kind === "district";
}

function buildPlaceRecord(place: PlaceInput): object {
  const nameTerms = extractExpandedTerms(place.name);
  const areaNames = [place.district ?? "", place.city, place.state];
  // After a street, "São Paulo" means the city, so only areas are indexed with their state's name.
  if (isAreaKind(place.kind)) areaNames.push(getStateName(place.state));
  return {
    ...place,
    nameTerms,
    searchVector: buildSearchVector(nameTerms, areaNames.flatMap(extractExpandedTerms), place),
  };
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
