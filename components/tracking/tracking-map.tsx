import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmergencyButton } from "@/components/emergency/emergency-button";
import { RouteMap, type RouteMapMarker } from "@/components/map/route-map";
import { BackButton } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { useTracking } from "@/hooks/use-tracking";
import type { Coordinates, ServiceRequest } from "@/lib/api/generated";

/** Returns `points` as they were when `snapshotKey` last changed. */
function usePointsSnapshot(points: Coordinates[], snapshotKey: string): Coordinates[] {
  const [snapshot, setSnapshot] = useState({ points, snapshotKey });
  if (snapshot.snapshotKey !== snapshotKey) setSnapshot({ points, snapshotKey });
  return snapshot.points;
}

function getTargetMarker({ status, pickup, dropoff }: ServiceRequest): RouteMapMarker {
  return status === "in_service" && dropoff
    ? { kind: "dropoff", coordinates: dropoff }
    : { kind: "vehicle", coordinates: pickup };
}

interface TrackingMapProps {
  request: ServiceRequest;
  /** A change fits the camera to the truck and its target again. */
  focusRevision: number;
}

export function TrackingMap({ request, focusRevision }: TrackingMapProps): ReactElement {
  const tracking = useTracking(request);
  const target = getTargetMarker(request);
  const markers: RouteMapMarker[] = tracking
    ? [target, { kind: "truck", coordinates: { lat: tracking.lat, lng: tracking.lng } }]
    : [target];
  // The key leaves the position out, so that a ping never moves a map that the driver has panned.
  const focus = usePointsSnapshot(
    [...markers.map(({ coordinates }) => coordinates), ...(tracking?.route?.geometry ?? [])],
    `${request.status}:${markers.length}:${focusRevision}`,
  );
  return (
    <RouteMap
      focusRevision={focusRevision}
      focus={focus}
      markers={markers}
      route={tracking?.route}
    />
  );
}

export function TrackingMapControls({ onRecenter }: { onRecenter(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View pointerEvents="box-none" className="flex-row justify-between">
        <BackButton isFloating />
        <EmergencyButton variant="floating" />
      </View>
      <View className="self-end">
        <IconButton
          icon="crosshairs-gps"
          accessibilityLabel={t("tracking.recenter")}
          onPress={onRecenter}
          isFloating
        />
      </View>
    </>
  );
}
