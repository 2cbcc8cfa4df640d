import type { Geometry } from "geojson";
import {
  divIcon,
  geoJSON,
  type LayerGroup,
  layerGroup,
  marker,
  polyline,
  type Renderer,
  svg,
} from "leaflet";
import { useEffect, useState } from "react";
import { useMap } from "react-leaflet";
import { type ColorScheme, mapColorsByScheme } from "@/theme.config";

// The bundled data has only highways and district names, so a closer view of it is blank.
const MAX_ZOOM_WITHOUT_STREETS = 12.5;

/** The response of the development server's GET /dev/map. */
interface Geography {
  land: Geometry | null;
  boundaries: Geometry | null;
  roads: { level: "major" | "minor"; coordinates: [number, number][] }[];
  labels: { name: string; lat: number; lng: number }[];
}

function createLayers(
  { land, boundaries, roads, labels }: Geography,
  colorScheme: ColorScheme,
  renderer: Renderer,
  zoom: number,
): LayerGroup {
  const colors = mapColorsByScheme[colorScheme];
  const roadWeight = Math.max(1.5, 2 * (zoom - 12.5));
  const listRoadLines = (level: string): [number, number][][] =>
    roads
      .filter((road) => road.level === level)
      .map((road) => road.coordinates.map(([lng, lat]) => [lat, lng]));

  return layerGroup([
    geoJSON(land, {
      interactive: false,
      style: { renderer, stroke: false, fillColor: colors.land, fillOpacity: 1 },
    }),
    geoJSON(boundaries, {
      interactive: false,
      style: { renderer, fill: false, color: colors.majorRoad, weight: 1, dashArray: "4" },
    }),
    polyline(listRoadLines("minor"), {
      renderer,
      interactive: false,
      color: colors.minorRoad,
      weight: roadWeight / 2,
    }),
    polyline(listRoadLines("major"), {
      renderer,
      interactive: false,
      color: colors.majorRoad,
      weight: roadWeight,
    }),
    ...labels.map(({ name, lat, lng }) => {
      const html = Object.assign(document.createElement("span"), { textContent: name });
      html.style.color = colors.label;
      const icon = divIcon({ html, className: "map-label", iconSize: [140, 16] });
      return marker([lat, lng], { icon, interactive: false, keyboard: false, pane: "tilePane" });
    }),
  ]);
}

/** Draws the land, boundaries, roads and place names that the database holds for the visible area. */
export function GeographyLayer({
  apiUrl,
  colorScheme,
}: {
  apiUrl: string;
  colorScheme: ColorScheme;
}): null {
  const map = useMap();
  const [renderer] = useState(() => svg({ pane: "tilePane" }));
  const [geography, setGeography] = useState<Geography>();

  useEffect(() => {
    let controller = new AbortController();
    function loadGeography(): void {
      controller.abort();
      controller = new AbortController();
      const bounds = map.getBounds().pad(0.1);
      const query = `west=${bounds.getWest()}&south=${bounds.getSouth()}&east=${bounds.getEast()}&north=${bounds.getNorth()}`;
      fetch(`${apiUrl}/dev/map?${query}`, { signal: controller.signal })
        .then(async (response) => response.ok && setGeography(await response.json()))
        // An aborted or failed load keeps the last geography on screen.
        .catch(() => undefined);
    }
    loadGeography();
    map.on("moveend", loadGeography);
    return () => {
      controller.abort();
      map.off("moveend", loadGeography);
    };
  }, [map, apiUrl]);

  useEffect(() => {
    const hasNoStreets = geography?.roads.every(({ level }) => level === "major");
    if (hasNoStreets && map.getZoom() > MAX_ZOOM_WITHOUT_STREETS + 1) {
      map.setZoom(MAX_ZOOM_WITHOUT_STREETS, { animate: false });
    }
  }, [map, geography]);

  useEffect(() => {
    const colors = mapColorsByScheme[colorScheme];
    map.getContainer().style.setProperty("background", geography ? colors.water : colors.land);
    const layers =
      geography && createLayers(geography, colorScheme, renderer, map.getZoom()).addTo(map);
    return () => void layers?.remove();
  }, [map, geography, colorScheme, renderer]);

  return null;
}
