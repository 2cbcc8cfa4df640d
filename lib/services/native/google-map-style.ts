import type { MapStyleElement } from "react-native-maps";
import { type ColorScheme, mapColorsByScheme } from "@/theme.config";

function createMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { land, water, minorRoad, majorRoad, label } = mapColorsByScheme[colorScheme];
  return [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.text.fill", stylers: [{ color: label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: land }] },
    { featureType: "poi", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: minorRoad }] },
    { featureType: "road.arterial", elementType: "geometry", stylers: [{ color: majorRoad }] },
    { featureType: "road.highway", elementType: "geometry", stylers: [{ color: majorRoad }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
  ];
}

export const GOOGLE_MAP_STYLES = { dark: createMapStyle("dark"), light: createMapStyle("light") };
