import { type ReactElement, useEffect, useState } from "react";
import { Animated } from "react-native";
import { Marker } from "react-native-maps";
import type { Coordinates } from "@/lib/api/generated";
import { type MapViewMarker, MARKER_ANIMATION_MS } from "../map-view";
import { convertToCoordinates, convertToLatLng } from "./lat-lng";

const VIEW_CAPTURE_MS = 1000;

/** Interpolates in JavaScript, because animateMarkerToCoordinate is missing from Google maps on iOS. */
function useAnimatedCoordinates({ lat, lng }: Coordinates, durationMs: number): Coordinates {
  const [value] = useState(() => new Animated.ValueXY({ x: lng, y: lat }));
  const [coordinates, setCoordinates] = useState({ lat, lng });

  useEffect(() => {
    const listenerId = value.addListener(({ x, y }) => setCoordinates({ lat: y, lng: x }));
    Animated.timing(value, {
      toValue: { x: lng, y: lat },
      duration: durationMs,
      useNativeDriver: false,
    }).start();
    return () => value.removeListener(listenerId);
  }, [value, lat, lng, durationMs]);

  return coordinates;
}

export function GoogleMapMarker({
  coordinates,
  view,
  anchor,
  accessibilityLabel,
  isAnimated,
  onDragEnd,
}: MapViewMarker): ReactElement {
  const displayedCoordinates = useAnimatedCoordinates(
    coordinates,
    isAnimated ? MARKER_ANIMATION_MS : 0,
  );
  const [isViewCaptured, setIsViewCaptured] = useState(false);

  // While tracksViewChanges is on, the map redraws the view into a bitmap on every frame.
  useEffect(() => {
    const timer = setTimeout(() => setIsViewCaptured(true), VIEW_CAPTURE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(displayedCoordinates)}
      anchor={anchor}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={!isViewCaptured}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertToCoordinates(nativeEvent.coordinate))}
    >
      {view}
    </Marker>
  );
}
