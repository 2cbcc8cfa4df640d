import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { MAP_MARKER_SIZE } from "@/lib/services/map-view";

/** `truck` and `vehicle` are discs; `pickup` and `dropoff` are pins. */
export type MarkerKind = "truck" | "vehicle" | "pickup" | "dropoff";

const MARKER_STYLE = { width: MAP_MARKER_SIZE, height: MAP_MARKER_SIZE };

export function isPin(kind: MarkerKind): boolean {
  return kind === "pickup" || kind === "dropoff";
}

export function MapMarkerView({ kind }: { kind: MarkerKind }): ReactElement {
  if (isPin(kind)) {
    return (
      <View collapsable={false} style={MARKER_STYLE}>
        <Icon
          name="map-marker"
          color={kind === "pickup" ? "primary" : "route"}
          size={MAP_MARKER_SIZE}
        />
      </View>
    );
  }
  const isTruck = kind === "truck";
  return (
    <View
      collapsable={false}
      className={`rounded-full p-2 ${isTruck ? "bg-primary/25" : "bg-onSurface/20"}`}
      style={MARKER_STYLE}
    >
      <View
        className={`flex-1 items-center justify-center rounded-full ${isTruck ? "bg-primary" : "bg-onSurface"}`}
      >
        <Icon name={isTruck ? "tow-truck" : "car"} color={isTruck ? "onPrimary" : "background"} />
      </View>
    </View>
  );
}
