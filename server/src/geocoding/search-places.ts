import type { AppContext } from "../context";
import { resolvePlace } from "./build-place";
import { parseAddress } from "./parse-address";
import { isLink, parseCoordinates } from "./parse-coordinates";
import { reverseGeocode } from "./reverse-geocode";
import type { Place, PlaceSearchQuery } from "./schemas";
import { isStreetAddress, type Search, searchAddress } from "./search-address";
import { getNameKey } from "./search-terms";

const MAX_ADDRESS_LENGTH = 150;

/** An address that names no known area is taken to be where the user is. */
async function findLocalFallback(context: AppContext, search: Search): Promise<Place | undefined> {
  if (!search.position || !isStreetAddress(search)) return undefined;
  return resolvePlace(context, "fallback", search.typedText, search.position);
}

function isSameAddress(first: Place, second: Place): boolean {
  return first.ibgeCode === second.ibgeCode && getNameKey(first.title) === getNameKey(second.title);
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
  const results = await searchAddress(context, search);
  if (results.length > 0 && search.area) return results;

  // Despite similar names, and the same name in other cities, the street may be an unmapped one here.
  const fallback = await findLocalFallback(context, search);
  if (!fallback || results.some((result) => isSameAddress(result, fallback))) return results;
  return [...results, fallback];
}
