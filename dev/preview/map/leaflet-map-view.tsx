import "leaflet/dist/leaflet.css";
import { divIcon, latLngBounds } from "leaflet";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { createPortal } from "react-dom";
import { Circle, MapContainer, Marker, Polyline, useMapEvents } from "react-leaflet";
import { MAP_MARKER_SIZE, type MapViewMarker, type MapViewProps } from "@/lib/services/map-view";
import { fixedColors } from "@/theme.config";
import { GeographyLayer } from "./geography-layer";

const MAX_FOCUS_ZOOM = 15;

function ViewMarker({
  coordinates,
  view,
  anchor,
  accessibilityLabel,
  onDragEnd,
}: MapViewMarker): ReactElement {
  const [element] = useState(() => document.createElement("div"));
  const icon = useMemo(
    () =>
      divIcon({
        html: element,
        className: "",
        iconSize: [MAP_MARKER_SIZE, MAP_MARKER_SIZE],
        iconAnchor: [anchor.x * MAP_MARKER_SIZE, anchor.y * MAP_MARKER_SIZE],
      }),
    [element, anchor.x, anchor.y],
  );
  return (
    <Marker
      position={coordinates}
      icon={icon}
      title={accessibilityLabel}
      keyboard={false}
      draggable={onDragEnd !== undefined}
      eventHandlers={{ dragend: (event) => onDragEnd?.({ ...event.target.getLatLng() }) }}
    >
      {createPortal(view, element)}
    </Marker>
  );
}

function Camera({ focus, focusPadding, onPress }: MapViewProps): null {
  const map = useMapEvents({ click: ({ latlng: { lat, lng } }) => onPress?.({ lat, lng }) });
  useEffect(() => {
    const { top, right, bottom, left } = focusPadding;
    // After a pan or a click, a resized sheet must not return it to `focus`.
    let isUserControlled = false;
    const markUserControlled = (): void => {
      isUserControlled = true;
    };
    map.on("dragstart click", markUserControlled);
    // The observer also fires once when it starts.
    const observer = new ResizeObserver(() => {
      map.invalidateSize({ animate: false });
      if (isUserControlled) return;
      map.fitBounds(latLngBounds(focus), {
        paddingTopLeft: [left, top],
        paddingBottomRight: [right, bottom],
        maxZoom: MAX_FOCUS_ZOOM,
        animate: false,
      });
    });
    observer.observe(map.getContainer());
    return () => {
      observer.disconnect();
      map.off("dragstart click", markUserControlled);
    };
  }, [map, focus, focusPadding]);
  return null;
}

/** The preview's map. It uses no tile service. */
export function LeafletMapView({
  apiUrl,
  ...props
}: MapViewProps & { apiUrl: string }): ReactElement {
  const { colorScheme, focus, markers, circles, route, isInteractive } = props;
  return (
    <MapContainer
      center={focus[0]}
      zoom={MAX_FOCUS_ZOOM}
      minZoom={4}
      zoomSnap={0}
      zoomControl={false}
      attributionControl={false}
      style={{
        position: "absolute",
        inset: 0,
        zIndex: 0,
        pointerEvents: isInteractive ? "auto" : "none",
      }}
    >
      <Camera {...props} />
      <GeographyLayer apiUrl={apiUrl} colorScheme={colorScheme} />
      {route && (
        <Polyline
          positions={route.geometry}
          pathOptions={{
            color: fixedColors.route,
            weight: 5,
            dashArray: route.isEstimated ? "8 12" : "",
          }}
        />
      )}
      {circles.map(({ id, center, radiusMeters, color }) => (
        <Circle key={id} center={center} radius={radiusMeters} pathOptions={{ color, weight: 2 }} />
      ))}
      {markers.map((marker) => (
        <ViewMarker key={marker.id} {...marker} />
      ))}
    </MapContainer>
  );
}
