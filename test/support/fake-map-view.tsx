import { View } from "react-native";
import type { MapViewProps } from "@/lib/services/map-view";

/** Exposes the map's props on test id "map", and each marker's on "marker-<kind>". */
export function FakeMapView({ markers, ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ view, ...marker }) => (
        <View key={marker.id} testID={`marker-${marker.id}`} {...marker}>
          {view}
        </View>
      ))}
    </View>
  );
}
