import { z } from "zod";
import {
  type Coordinates,
  coordinatesSchema,
  KM_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from "../core/coordinates";

const GRID_CELL_KM = 0.5;

export const approximateLocationSchema = z
  .object({
    ...coordinatesSchema.shape,
    area: z.string().nullable().meta({ description: "District and city; null outside Brazil" }),
  })
  .meta({ id: "ApproximateLocation" });

export const requestLocationSchema = z
  .object({ ...approximateLocationSchema.shape, address: z.string() })
  .meta({ id: "RequestLocation" });

type ApproximateLocation = z.infer<typeof approximateLocationSchema>;
export type RequestLocation = z.infer<typeof requestLocationSchema>;

function getCellCenter(degrees: number, cellDegrees: number): number {
  return (Math.floor(degrees / cellDegrees) + 0.5) * cellDegrees;
}

/** The grid is fixed, so repeated requests from one position cannot be averaged to recover it. */
export function snapToGrid({ lat, lng }: Coordinates): Coordinates {
  const cellHeightDegrees = GRID_CELL_KM / KM_PER_LATITUDE_DEGREE;
  const snappedLat = getCellCenter(lat, cellHeightDegrees);
  const cellWidthDegrees = cellHeightDegrees / Math.cos(snappedLat * RADIANS_PER_DEGREE);
  return { lat: snappedLat, lng: getCellCenter(lng, cellWidthDegrees) };
}

export function approximateLocation(location: RequestLocation): ApproximateLocation {
  return { ...snapToGrid(location), area: location.area };
}
