import type {
  Coordinates,
  Place,
  RequestLocation,
  ReverseGeocodingResult,
} from "@/lib/api/generated";
import { isSamePosition } from "@/lib/coordinates";

export const MAX_ADDRESS_DETAIL_LENGTH = 100;
// With the detail, this stays under the API's limit of 300 characters.
const MAX_ADDRESS_TITLE_LENGTH = 190;
// "820", "820, fundos" or "km 230", but not "2º subsolo".
const LEADING_NUMBER = /^(km ?\d|\d+(,|$))/i;
const TRAILING_NUMBER = /, (km )?\d+$/;

export interface Pin extends Coordinates {
  /** The search result that the pin came from. It stays when the pin is moved. */
  place?: Place;
}

/** Returns the search result that `pin` still lies on, which needs no reverse geocoding. */
export function findPlaceAtPin({ place, ...position }: Pin): Place | undefined {
  return place && isSamePosition(place, position) ? place : undefined;
}

export function requiresConfirmation(pin: Pin): boolean {
  return findPlaceAtPin(pin)?.requiresPinConfirmation ?? false;
}

/** An unknown street holds anywhere in its city, and an unknown number anywhere on its road. */
function isTypedTitleValid(place: Place, address: ReverseGeocodingResult): boolean {
  if (place.kind === "fallback") return place.ibgeCode === address.ibgeCode;
  if (!place.requiresPinConfirmation || !TRAILING_NUMBER.test(place.title)) return false;
  return address.title.includes(place.title.replace(TRAILING_NUMBER, ""));
}

/** Returns "Bela Vista, São Paulo - SP" for a street, and the whole label for a district or city. */
export function describeArea({ label, subtitle }: ReverseGeocodingResult): string {
  return subtitle?.includes(",") ? subtitle : label;
}

/** Keeps what the user typed as the title of `address` for as long as it can describe `pin`. */
export function applyTypedTitle(
  { place }: Pin,
  address: ReverseGeocodingResult,
): ReverseGeocodingResult {
  if (!place || !isTypedTitleValid(place, address)) return address;
  return { ...address, title: place.title, subtitle: describeArea(address) };
}

/** A number or km in `detail` replaces the one in `title`, which is only the nearest known one. */
export function joinAddress(title: string, detail: string): string {
  const road = LEADING_NUMBER.test(detail) ? title.replace(TRAILING_NUMBER, "") : title;
  return [road.slice(0, MAX_ADDRESS_TITLE_LENGTH), detail].filter(Boolean).join(", ");
}

export function createRequestLocation(
  { lat, lng }: Pin,
  { title, subtitle }: ReverseGeocodingResult,
  detail = "",
): RequestLocation {
  return { lat, lng, address: joinAddress(title, detail.trim()), area: subtitle };
}

/** Presents an earlier drop-off as a search result. Coverage does not apply to a drop-off. */
export function convertDropoffToPlace({ lat, lng, address, area }: RequestLocation): Place {
  return {
    kind: "address",
    label: address,
    title: address,
    subtitle: area,
    lat,
    lng,
    ibgeCode: null,
    isCovered: false,
    requiresPinConfirmation: false,
  };
}
