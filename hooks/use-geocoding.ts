import { skipToken } from "@tanstack/react-query";
import {
  type Coordinates,
  type Place,
  reverseGeocode,
  type ReverseGeocodingResult,
  searchPlaces,
} from "@/lib/api/generated";
import { applyTypedTitle, findPlaceAtPin, type Pin } from "@/lib/request-draft/pin";
import { type Lookup, useLookup } from "./use-lookup";
import { useDebouncedText } from "./use-search-text";

/** Results near `position` rank first. */
export function usePlaceSearch(text: string, position?: Coordinates): Lookup<Place[]> {
  const debouncedText = useDebouncedText(text);
  const query = { query: debouncedText, lat: position?.lat, lng: position?.lng };
  return useLookup({
    queryKey: ["places", query],
    queryFn: debouncedText
      ? async ({ signal }) => (await searchPlaces({ query, signal })).data.items
      : skipToken,
  });
}

export function usePinAddress(pin: Pin | undefined): Lookup<ReverseGeocodingResult> {
  const place = pin && findPlaceAtPin(pin);
  const query = pin && !place ? { lat: pin.lat, lng: pin.lng } : null;
  const lookup = useLookup({
    queryKey: ["address", query],
    queryFn: query
      ? async ({ signal }) => (await reverseGeocode({ query, signal })).data
      : skipToken,
  });
  const data = pin && lookup.data ? applyTypedTitle(pin, lookup.data) : place;
  return { ...lookup, data, lastData: data ?? lookup.lastData ?? pin?.place };
}
