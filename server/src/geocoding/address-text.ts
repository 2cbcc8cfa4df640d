import type { Coordinates } from "../core/coordinates";
import { normalizeName } from "../geodata/normalize-name";
import { getStateName } from "../geodata/states";
import type { Area } from "./find-area";
import type { AddressText } from "./schemas";

/** Gives a label such as "Avenida Paulista, 1000, Bela Vista, São Paulo - SP". */
export function formatAddress(title: string, area: Area | undefined): AddressText {
  if (!area) return { label: title, title, subtitle: null };

  const city = formatCity(area).label;
  const subtitle = area.district && area.district !== title ? `${area.district}, ${city}` : city;
  return { label: `${title}, ${subtitle}`, title, subtitle };
}

/** Keeps `typedText` as the address and adds only the areas after the last one that it names. */
export function formatTypedAddress(typedText: string, area: Area): AddressText {
  const address = formatAddress(typedText, area);
  const isTyped = (name: string | null): boolean =>
    name !== null && ` ${normalizeName(typedText)} `.includes(` ${normalizeName(name)} `);

  if (isTyped(area.city)) {
    return { ...address, label: isTyped(area.state) ? typedText : `${typedText} - ${area.state}` };
  }
  if (isTyped(area.district)) {
    return { ...address, label: `${typedText}, ${formatCity(area).label}` };
  }
  return address;
}

export function formatCity({ city, state }: Area): AddressText {
  return {
    label: `${city} - ${state}`,
    title: city,
    subtitle: `${getStateName(state)} - ${state}`,
  };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
