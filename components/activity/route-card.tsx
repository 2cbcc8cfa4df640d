import type { ReactElement } from "react";
import { View } from "react-native";
import { RouteMap, type RouteMapMarker } from "@/components/map/route-map";
import { AddressSummary } from "@/components/route-summary";
import { Card } from "@/components/ui/card";
import type { Job, RoadRoute } from "@/lib/api/generated";
import { formatDistance } from "@/lib/i18n/format";

interface Itinerary extends Pick<Job, "pickup" | "dropoff"> {
  /** A route recorded from pings has no distance. */
  route: (Omit<RoadRoute, "distanceKm"> & { distanceKm?: number }) | null;
}

/** The pick-up and drop-off under a still map. It shows nothing once the driver's data is erased. */
export function RouteCard({ request }: { request: Itinerary }): ReactElement | null {
  const { pickup, dropoff, route } = request;
  if (!pickup) return null;

  const markers: RouteMapMarker[] = [{ kind: "pickup", coordinates: pickup }];
  if (dropoff) markers.push({ kind: "dropoff", coordinates: dropoff });
  const distanceLabel =
    route?.distanceKm === undefined
      ? undefined
      : formatDistance(route.distanceKm, route.isEstimated);
  return (
    <Card className="gap-4 overflow-hidden">
      <View aria-hidden className="-mx-4 -mt-4 h-48">
        <RouteMap
          focus={[...markers.map(({ coordinates }) => coordinates), ...(route?.geometry ?? [])]}
          markers={markers}
          route={route}
          isInteractive={false}
        />
      </View>
      <AddressSummary pickup={pickup} dropoff={dropoff} distanceLabel={distanceLabel} />
    </Card>
  );
}
