import type { ReactElement } from "react";
import type { Coordinates, RoadRoute } from "@/lib/api/generated";
import type { ColorScheme } from "@/theme.config";

export const MAP_MARKER_SIZE = 56;
export const MARKER_ANIMATION_MS = 1000;

export interface MapViewMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** A square of MAP_MARKER_SIZE. */
  view: ReactElement;
  /** The point of the view that lies on `coordinates`, as fractions of its size. */
  anchor: { x: number; y: number };
  /** Whether a change of `coordinates` is animated over MARKER_ANIMATION_MS. */
  isAnimated: boolean;
  /** Makes the marker draggable. */
  onDragEnd?(coordinates: Coordinates): void;
}

export interface MapViewProps {
  colorScheme: ColorScheme;
  /** The camera fits these points, and fits them again when the array's identity changes. */
  focus: Coordinates[];
  /** The distance in dp between the focused points and each edge. */
  focusPadding: { top: number; right: number; bottom: number; left: number };
  /** The height in dp that a sheet covers; the map's attribution stays above it. */
  bottomInset: number;
  markers: MapViewMarker[];
  circles: { id: string; center: Coordinates; radiusMeters: number; color: string }[];
  /** An estimated route is dashed. */
  route?: Pick<RoadRoute, "geometry" | "isEstimated"> | null;
  isInteractive: boolean;
  onPress?(coordinates: Coordinates): void;
}
