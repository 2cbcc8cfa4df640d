import type { ReactElement } from "react";
import { RouteMap, type RouteMapMarker } from "@/components/map/route-map";
import { useTrackedPosition } from "@/hooks/use-location-sharing";
import type { Job, RoadRoute } from "@/lib/api/generated";
import { getDestination, isTowingToDropoff } from "@/lib/jobs/destination";

// `tracking` follows the server's status, which is behind while status changes are queued.
function getRoute(job: Job): RoadRoute | null | undefined {
  if (isTowingToDropoff(job)) return job.route;
  return job.status === "hired" || job.status === "en_route" ? job.tracking?.route : null;
}

export function ActiveJobMap({ job }: { job: Job }): ReactElement {
  const truckPosition = useTrackedPosition() ?? job.tracking;
  const destination = getDestination(job);
  const route = getRoute(job);

  const markers: RouteMapMarker[] = [];
  if (destination) {
    markers.push({
      kind: isTowingToDropoff(job) ? "dropoff" : "vehicle",
      coordinates: destination,
    });
  }
  if (truckPosition) markers.push({ kind: "truck", coordinates: truckPosition });

  return (
    <RouteMap
      focus={[...markers.map(({ coordinates }) => coordinates), ...(route?.geometry ?? [])]}
      markers={markers}
      route={route}
    />
  );
}
