import { type ReactElement, use, useState } from "react";
import { Keyboard } from "react-native";
import { MapInsetsContext, RouteMap, type RouteMapMarker } from "@/components/map/route-map";
import type { Coordinates, RoadRoute } from "@/lib/api/generated";
import type { Pin } from "@/lib/request-draft/pin";

// Keeps a pin at the top of a route clear of the search button.
const SEARCH_BUTTON_INSET = 48;

interface PinMapProps {
  kind: "pickup" | "dropoff";
  pin: Pin;
  onMove(pin: Pin): void;
  focus?: Coordinates[];
  /** Each change fits the camera to `focus` again. */
  focusRevision?: number;
  otherMarkers?: RouteMapMarker[];
  route?: RoadRoute;
}

/** A map whose pin moves by a drag or a tap. */
export function PinMap({
  kind,
  pin,
  onMove,
  focus = [pin],
  focusRevision = 0,
  otherMarkers = [],
  route,
}: PinMapProps): ReactElement {
  const insets = use(MapInsetsContext);
  // Once the user moves the pin, a camera that followed it would undo their zoom.
  const [lock, setLock] = useState<{ focus: Coordinates[]; focusRevision: number }>();
  const cameraFocus = lock?.focusRevision === focusRevision ? lock.focus : focus;

  function movePin({ lat, lng }: Coordinates): void {
    setLock({ focus: cameraFocus, focusRevision });
    onMove({ ...pin, lat, lng });
  }

  return (
    <MapInsetsContext value={{ ...insets, top: insets.top + SEARCH_BUTTON_INSET }}>
      <RouteMap
        focus={cameraFocus}
        focusRevision={focusRevision}
        route={route}
        markers={[
          ...otherMarkers,
          { kind, coordinates: { lat: pin.lat, lng: pin.lng }, onDragEnd: movePin },
        ]}
        // A tap beside an open keyboard is meant to close it.
        onPress={(position) => (Keyboard.isVisible() ? Keyboard.dismiss() : movePin(position))}
      />
    </MapInsetsContext>
  );
}
