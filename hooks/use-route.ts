import { skipToken } from "@tanstack/react-query";
import { type Coordinates, getRoute, type RoadRoute } from "@/lib/api/generated";
import { type Lookup, useLookup } from "./use-lookup";

export function useRouteLookup(from: Coordinates, to: Coordinates | undefined): Lookup<RoadRoute> {
  const query = to && { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
  return useLookup({
    queryKey: ["route", query],
    queryFn: query ? async ({ signal }) => (await getRoute({ query, signal })).data : skipToken,
  });
}
