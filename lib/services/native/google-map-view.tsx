import { isRunningInExpoGo } from "expo";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, {
  Circle,
  type LatLng,
  Polyline,
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
} from "react-native-maps";
import type { Coordinates } from "@/lib/api/generated";
import { fixedColors } from "@/theme.config";
import type { MapViewProps } from "../map-view";
import { GoogleMapMarker } from "./google-map-marker";
import { GOOGLE_MAP_STYLES } from "./google-map-style";
import { convertToCoordinates, convertToLatLng } from "./lat-lng";

// About 150 m around each point, so that a single point is not shown at the maximum zoom.
const FOCUS_RADIUS_DEGREES = 0.0014;
const CIRCLE_FILL_ALPHA = "33";
const DASH_LENGTH_PIXELS = 24;
const METERS_PER_DEGREE = 111_000;
const DASHES_PER_ROUTE = 20;

/** Google's SDK measures a dash in metres on iOS and in pixels on Android. */
function getDashPattern(geometry: Coordinates[]): number[] {
  const measureRange = (values: number[]): number => Math.max(...values) - Math.min(...values);
  const extentDegrees = Math.hypot(
    measureRange(geometry.map(({ lat }) => lat)),
    measureRange(geometry.map(({ lng }) => lng)),
  );
  const dashLength =
    Platform.OS === "ios"
      ? Math.max(1, (extentDegrees * METERS_PER_DEGREE) / (2 * DASHES_PER_ROUTE))
      : DASH_LENGTH_PIXELS;
  return [dashLength, dashLength];
}

function listFocusCorners(focus: Coordinates[]): LatLng[] {
  return focus.flatMap(({ lat, lng }) =>
    [-FOCUS_RADIUS_DEGREES, FOCUS_RADIUS_DEGREES].map((offset) => ({
      latitude: lat + offset,
      longitude: lng + offset,
    })),
  );
}

export function GoogleMapView({
  colorScheme,
  focus,
  focusPadding,
  bottomInset,
  markers,
  circles,
  route,
  isInteractive,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  // Android throws when the padding leaves no room for the bounds, as it does under the keyboard.
  const canFit = isReady && height > focusPadding.top + focusPadding.bottom + bottomInset;

  useEffect(() => {
    if (!canFit) return;
    mapRef.current?.fitToCoordinates(listFocusCorners(focus), {
      edgePadding: focusPadding,
      animated: hasFittedRef.current,
    });
    hasFittedRef.current = true;
  }, [canFit, focus, focusPadding]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? "auto" : "none"}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        // Expo Go for iOS does not contain Google's SDK.
        provider={isRunningInExpoGo() ? PROVIDER_DEFAULT : PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
        // Android applies the padding to a map that does not exist until it is ready.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent }) => onPress?.(convertToCoordinates(nativeEvent.coordinate))}
      >
        {route && (
          <Polyline
            // iOS keeps the dashes of a line whose pattern is removed.
            key={String(route.isEstimated)}
            coordinates={route.geometry.map(convertToLatLng)}
            strokeColor={fixedColors.route}
            strokeWidth={5}
            lineDashPattern={route.isEstimated ? getDashPattern(route.geometry) : undefined}
          />
        )}
        {circles.map(({ id, center, radiusMeters, color }) => (
          <Circle
            key={id}
            center={convertToLatLng(center)}
            radius={radiusMeters}
            strokeWidth={2}
            strokeColor={color}
            fillColor={color + CIRCLE_FILL_ALPHA}
          />
        ))}
        {isReady &&
          markers.map((marker) => <GoogleMapMarker key={marker.id + colorScheme} {...marker} />)}
      </MapView>
    </View>
  );
}
