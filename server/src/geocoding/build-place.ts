import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { formatAddress, formatCity, formatTypedAddress } from "./address-text";
import { type Area, findArea } from "./find-area";
import type { AddressText, Place } from "./schemas";

export interface Location extends Coordinates {
  isExact?: boolean;
}

function formatPlace(kind: Place["kind"], title: string, area: Area | undefined): AddressText {
  if (area && kind === "city") return formatCity(area);
  if (area && kind === "fallback") return formatTypedAddress(title, area);
  return formatAddress(title, area);
}

export function buildPlace(
  kind: Place["kind"],
  title: string,
  { lat, lng, isExact }: Location,
  area: Area | undefined,
): Place {
  return {
    ...formatPlace(kind, title, area),
    kind,
    lat,
    lng,
    ibgeCode: area?.ibgeCode ?? null,
    isCovered: area?.isActive ?? false,
    requiresPinConfirmation: !isExact,
  };
}

/** Builds a place whose district and city are looked up from its location. */
export async function resolvePlace(
  context: AppContext,
  kind: Place["kind"],
  title: string,
  location: Location,
): Promise<Place> {
  return buildPlace(kind, title, location, await findArea(context, location));
}
