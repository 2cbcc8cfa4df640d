import type { Coordinates } from "@/lib/api/generated";

// About one metre.
const DECIMAL_COUNT = 5;

/** "-23.55850,-46.64550", the notation that map apps accept in every locale. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)},${lng.toFixed(DECIMAL_COUNT)}`;
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
