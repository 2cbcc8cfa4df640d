import type { Coordinates } from "../core/coordinates";
import { getStateName } from "../geodata/states";
import type { Area } from "./describe-area";
import type { AddressText } from "./schemas";

/** "Avenida Paulista, 1000" in Bela Vista → "Avenida Paulista, 1000, Bela Vista, São Paulo - SP". */
export function formatAddress(title: string, area: Area | undefined): AddressText {
  if (!area) return { label: title, title, subtitle: null };

  const city = `${area.city} - ${area.state}`;
  const subtitle = area.district && area.district !== title ? `${area.district}, ${city}` : city;
  return { label: `${title}, ${subtitle}`, title, subtitle };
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
