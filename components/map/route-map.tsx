import { createContext, type ReactElement, use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";
import { useServices } from "@/hooks/use-runtime";
import { useTheme } from "@/hooks/use-theme";
import type { Coordinates } from "@/lib/api/generated";
import { MAP_MARKER_SIZE, type MapViewProps } from "@/lib/services/map-view";
import { isPin, MapMarkerView, type MarkerKind } from "./map-marker-view";

const SIDE_MARGIN = 48;
const BOTTOM_MARGIN = 32;
const PIN_ANCHOR = { x: 0.5, y: 0.92 };
const DISC_ANCHOR = { x: 0.5, y: 0.5 };

/** The heights in dp of what covers the top and the bottom of the map. */
export const MapInsetsContext = createContext({ top: 0, bottom: 0 });

export interface RouteMapMarker {
  kind: MarkerKind;
  coordinates: Coordinates;
  onDragEnd?(coordinates: Coordinates): void;
}

interface RouteMapProps extends Partial<
  Pick<MapViewProps, "circles" | "route" | "isInteractive" | "onPress">
> {
  /** The camera fits these points whenever their values change. */
  focus: Coordinates[];
  /** A new value fits `focus` again, although its points are the same. */
  focusRevision?: number;
  markers?: RouteMapMarker[];
}

/** The map in Pisca's style. It fills its parent. */
export function RouteMap({
  focus,
  focusRevision,
  markers = [],
  circles = [],
  isInteractive = true,
  ...props
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { top, bottom } = use(MapInsetsContext);

  // Compared by value, so that a render with equal points leaves the camera where the user put it.
  const focusJson = JSON.stringify({
    points: focus.map(({ lat, lng }) => ({ lat, lng })),
    focusRevision,
  });
  const stableFocus = useMemo((): Coordinates[] => JSON.parse(focusJson).points, [focusJson]);
  const focusPadding = useMemo(
    () => ({
      top: top + MAP_MARKER_SIZE,
      right: SIDE_MARGIN,
      bottom: bottom + BOTTOM_MARGIN,
      left: SIDE_MARGIN,
    }),
    [top, bottom],
  );

  return (
    <MapView
      {...props}
      colorScheme={colorScheme}
      focus={stableFocus}
      focusPadding={focusPadding}
      bottomInset={bottom}
      circles={circles}
      isInteractive={isInteractive}
      markers={markers.map(({ kind, coordinates, onDragEnd }) => ({
        id: kind,
        coordinates,
        onDragEnd,
        accessibilityLabel: t(`common.markers.${kind}`),
        view: <MapMarkerView kind={kind} />,
        anchor: isPin(kind) ? PIN_ANCHOR : DISC_ANCHOR,
        isAnimated: kind === "truck" && !isMotionReduced,
      }))}
    />
  );
}
