import type { ReactElement } from "react";
import { RouteMap } from "@/components/map/route-map";
import { useTheme } from "@/hooks/use-theme";
import type { Coordinates, IncomingRequest } from "@/lib/api/generated";
import { fixedColors } from "@/theme.config";

// Half the diagonal of the server's 500 m grid cell, so the circle contains the exact position.
const AREA_RADIUS_METERS = 354;
const METERS_PER_DEGREE = 111_320;

function listAreaCorners({ lat, lng }: Coordinates): Coordinates[] {
  const offset = AREA_RADIUS_METERS / METERS_PER_DEGREE;
  return [
    { lat: lat - offset, lng: lng - offset },
    { lat: lat + offset, lng: lng + offset },
  ];
}

/** Draws circles rather than pins, because the exact positions are hidden until the hire. */
export function IncomingRequestMap({ request }: { request: IncomingRequest }): ReactElement {
  const { colors } = useTheme();
  const { pickup, dropoff, route } = request;
  const areas = [{ id: "pickup", center: pickup, color: colors.primary }];
  if (dropoff) areas.push({ id: "dropoff", center: dropoff, color: fixedColors.route });

  return (
    <RouteMap
      focus={[
        ...areas.flatMap(({ center }) => listAreaCorners(center)),
        ...(route?.geometry ?? []),
      ]}
      circles={areas.map((area) => ({ ...area, radiusMeters: AREA_RADIUS_METERS }))}
      route={route}
    />
  );
}
