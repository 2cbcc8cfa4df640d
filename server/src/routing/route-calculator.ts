import { z } from "zod";
import { type Coordinates, coordinatesSchema } from "../core/coordinates";

export const roadRouteSchema = z
  .object({
    distanceKm: z.number(),
    isEstimated: z
      .boolean()
      .meta({ description: "True unless the whole route follows imported streets" }),
    geometry: z.array(coordinatesSchema),
  })
  .meta({ id: "RoadRoute" });

export type RoadRoute = z.infer<typeof roadRouteSchema>;

/** Every distance that it returns has passed through roundDistanceKm. */
export interface RouteCalculator {
  calculateRoute(from: Coordinates, to: Coordinates): Promise<RoadRoute>;
  /** Returns the road distance from each of `origins` to `destination`, in the same order. */
  calculateApproachDistancesKm(origins: Coordinates[], destination: Coordinates): Promise<number[]>;
}

export function roundDistanceKm(distanceKm: number): number {
  return Math.round(distanceKm * 10) / 10;
}
