import type { AppContext } from "../context";
import { normalizeName } from "../geodata/normalize-name";
import { STATES } from "../geodata/states";
import { resolvePlace } from "./build-place";
import { parseAddress } from "./parse-address";
import { isLink, parseCoordinates } from "./parse-coordinates";
import { reverseGeocode } from "./reverse-geocode";
import type { Place, PlaceSearchQuery } from "./schemas";
import { isStreetAddress, type Search, searchAddress } from "./search-address";
import { getNameKey } from "./search-terms";

const MAX_ADDRESS_LENGTH = 150;

/** Without a separator or a state code, an area may be part of the name: "Marginal Tietê". */
function hasExplicitArea({ name, area }: Search): boolean {
  const lastWord = normalizeName(name).split(" ").at(-1);
  return area !== "" || STATES.some(({ code }) => code.toLowerCase() === lastWord);
}

function isSameAddress(first: Place, second: Place): boolean {
  return first.ibgeCode === second.ibgeCode && getNameKey(first.title) === getNameKey(second.title);
}

/** Despite similar names, and the same name in other cities, the street may be an unmapped one here. */
async function addLocalFallback(
  context: AppContext,
  search: Search,
  results: Place[],
): Promise<Place[]> {
  const hasOnlyArea = results[0]?.kind === "fallback" && !search.postcode;
  const isLocated = results.length > 0 && search.area !== "";
  const needsFallback = hasOnlyArea || (isStreetAddress(search) && !isLocated);
  if (!search.position || !needsFallback) return results;

  const fallback = await resolvePlace(context, "fallback", search.typedText, search.position);
  if (results.some((result) => isSameAddress(result, fallback))) return results;
  return hasOnlyArea && !hasExplicitArea(search) ? [fallback, ...results] : [...results, fallback];
}

export async function searchPlaces(
  context: AppContext,
  { query, lat, lng }: PlaceSearchQuery,
): Promise<Place[]> {
  const coordinates = parseCoordinates(query);
  if (coordinates) {
    const address = await reverseGeocode(context, coordinates);
    return [{ ...address, ...coordinates, kind: "coordinates", requiresPinConfirmation: false }];
  }
  if (isLink(query)) return [];

  const typedText = [...query].slice(0, MAX_ADDRESS_LENGTH).join("");
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const search = { ...parseAddress(typedText), typedText, position };
  return addLocalFallback(context, search, await searchAddress(context, search));
}
