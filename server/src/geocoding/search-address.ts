import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { buildPlace, resolvePlace } from "./build-place";
import type { Candidate } from "./find-candidates";
import { findNamedArea } from "./find-named-area";
import { matchPlaces } from "./match-places";
import { locateHouses } from "./numbered-locations";
import type { ParsedAddress } from "./parse-address";
import type { Place } from "./schemas";
import { searchKmMarkers } from "./search-km-markers";
import { searchPostcode } from "./search-postcode";
import { findStreetType } from "./search-terms";

const MAX_RESULT_COUNT = 8;
const HIGHWAY_TYPES = ["rodovia", "estrada"];

export interface Search extends ParsedAddress {
  typedText: string;
  position?: Coordinates;
}

export function isStreetAddress({ name, houseNumber, km, highwayReference }: Search): boolean {
  return [houseNumber, km, highwayReference, findStreetType(name)].some(
    (part) => part !== undefined,
  );
}

/** "Bandeirantes km 40" means the highway and not Rua Bandeirantes, unless "rua" is typed. */
function isPlausibleForKm(candidate: Candidate, { name, km }: Search): boolean {
  const streetType = findStreetType(candidate.name);
  if (km === undefined || !streetType) return true;
  return HIGHWAY_TYPES.includes(streetType) || streetType === findStreetType(name);
}

function convertCandidate(candidate: Candidate, { houseNumber, km }: Search): Place {
  const { kind, name } = candidate;
  if (kind === "fuel_station" || kind === "repair_shop") {
    return buildPlace(kind, name, { ...candidate, isExact: true }, candidate);
  }
  const number = km === undefined ? houseNumber : `km ${km}`;
  if (number === undefined) return buildPlace(kind, name, candidate, candidate);
  // The number may lie in another district than the middle of the road does.
  return buildPlace(kind, `${name}, ${number}`, candidate, { ...candidate, district: null });
}

async function searchByName(
  context: AppContext,
  search: Search,
  areaText: string,
): Promise<Place[]> {
  const { name, houseNumber, position } = search;
  // "Av. Paulista" and "Paulista, 1000" do not mean the city of Paulista.
  const kinds = isStreetAddress(search) ? "streets" : "all";
  const matches = await matchPlaces(context, `${name} ${areaText}`, { position, kinds });
  const candidates = matches
    .filter((match) => isPlausibleForKm(match, search))
    .slice(0, MAX_RESULT_COUNT);
  if (candidates.length === 0) return [];

  const ids = candidates.map(({ id }) => id);
  const houses = houseNumber ? await locateHouses(context, ids, houseNumber) : undefined;

  return Promise.all(
    candidates.map((candidate) => {
      const place = convertCandidate(candidate, search);
      const house = houses?.get(candidate.id);
      return house ? resolvePlace(context, "address", place.title, house) : place;
    }),
  );
}

/** For an address in a known city whose district or street is unknown. */
async function searchInArea(
  context: AppContext,
  search: Search,
  area: Candidate,
): Promise<Place[]> {
  const matches = search.area
    ? await searchByName(context, search, `${area.city} ${area.state}`)
    : [];
  const matchesInCity = matches.filter(({ ibgeCode }) => ibgeCode === area.ibgeCode);
  if (matchesInCity.length > 0) return matchesInCity;

  const district = area.kind === "district" ? area.name : null;
  return [buildPlace("fallback", search.typedText, area, { ...area, district })];
}

/** Returns the results of the most precise reading of `search` that has any. */
export async function searchAddress(context: AppContext, search: Search): Promise<Place[]> {
  const markers = await searchKmMarkers(context, search, search.position);
  if (markers.length > 0) return markers;

  const matches = await searchByName(context, search, search.area);
  if (matches.length > 0) return matches;

  const area = await findNamedArea(context, search, search.position);
  if (area) return searchInArea(context, search, area);
  if (search.postcode) return searchPostcode(context, search.postcode, search.typedText);
  return search.area ? searchByName(context, search, "") : [];
}
