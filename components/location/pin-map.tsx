import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { RouteMap, type RouteMapMarker } from "@/components/map/route-map";
import type { Coordinates, RoadRoute } from "@/lib/api/generated";
import type { Pin } from "@/lib/request-draft/pin";

interface PinMapProps {
  kind: "pickup" | "dropoff";
  pin: Pin;
  onMove(pin: Pin): void;
  focus?: Coordinates[];
  otherMarkers?: RouteMapMarker[];
  route?: RoadRoute;
}

/** A map whose pin moves by a drag or a tap. */
export function PinMap({
  kind,
  pin,
  onMove,
  focus = [pin],
  otherMarkers = [],
  route,
}: PinMapProps): ReactElement {
  // Once the user moves the pin, a camera that followed it would undo their zoom.
  const [lockedFocus, setLockedFocus] = useState<Coordinates[]>();

  function movePin({ lat, lng }: Coordinates): void {
    setLockedFocus(lockedFocus ?? focus);
    onMove({ ...pin, lat, lng });
  }

  return (
    <RouteMap
      focus={lockedFocus ?? focus}
      route={route}
      markers={[
        ...otherMarkers,
        { kind, coordinates: { lat: pin.lat, lng: pin.lng }, onDragEnd: movePin },
      ]}
      // A tap beside an open keyboard is meant to close it.
      onPress={(position) => (Keyboard.isVisible() ? Keyboard.dismiss() : movePin(position))}
    />
  );
}
