import type { PlaceRow } from "../../geocoding/tables";
import { extractHighwayReferences } from "../highway-reference";
import { normalizeName } from "../normalize-name";
import type { Tags } from "./read-elements";

const DISTRICT_PLACE = /^(borough|suburb|quarter|neighbourhood|village|hamlet)$/;
const REPAIR_SHOP = /^(car_repair|motorcycle_repair|truck_repair|tyres)$/;

/** What search can find at one OpenStreetMap element. */
export interface Feature {
  kind: Exclude<PlaceRow["kind"], "city"> | "address" | "km_marker";
  /** For an address, its street. For a km marker, its highway code if it is tagged with one. */
  name?: string;
  houseNumber?: number;
  postcode?: string;
  km?: number;
}

function parseNumber(text: string | undefined, pattern: RegExp): number | undefined {
  const digits = text?.match(pattern)?.[0];
  return digits === undefined ? undefined : Number(digits.replace(",", "."));
}

function extractAddresses(tags: Tags, street: string | undefined): Feature[] {
  const houseNumber = parseNumber(tags["addr:housenumber"]?.replace(".", ""), /^\d{1,6}(?!\d)/);
  const postcodeTag = tags["addr:postcode"] ?? tags.postal_code;
  const postcode = postcodeTag?.replace(/[.-]/g, "").match(/^\d{8}\b/)?.[0];
  if (!street || (houseNumber === undefined && !postcode)) return [];
  return [{ kind: "address", name: street, houseNumber, postcode }];
}

function extractKmMarkers(tags: Tags): Feature[] {
  if (tags.highway !== "milestone") return [];
  const km = parseNumber(tags.distance ?? tags.pk, /\d{1,4}([.,]\d+)?/);
  const [reference] = extractHighwayReferences(tags.ref ?? "");
  return km === undefined ? [] : [{ kind: "km_marker", name: reference, km }];
}

/** People search for "posto" or "oficina", while many businesses are mapped under a brand alone. */
function formatBusinessName(category: string, name: string): string {
  return normalizeName(name).split(" ").includes(normalizeName(category))
    ? name
    : `${category} ${name}`;
}

function extractNamedPlaces({ name, brand, place = "", amenity, shop = "" }: Tags): Feature[] {
  if (name && DISTRICT_PLACE.test(place)) return [{ kind: "district", name }];
  if (amenity === "fuel") {
    return [
      {
        kind: "fuel_station",
        name: formatBusinessName("Posto", name ?? brand ?? "Posto de combustível"),
      },
    ];
  }
  if (!REPAIR_SHOP.test(shop)) return [];

  const category = shop === "tyres" ? "Borracharia" : "Oficina";
  return [{ kind: "repair_shop", name: formatBusinessName(category, name ?? brand ?? category) }];
}

/** Returns the features of a node, or of a way that is not a road, such as a building. */
export function extractPointFeatures(tags: Tags | undefined): Feature[] {
  if (!tags) return [];
  return [
    ...extractNamedPlaces(tags),
    ...extractKmMarkers(tags),
    ...extractAddresses(tags, tags["addr:street"]),
  ];
}

export function extractRoadFeatures(tags: Tags): Feature[] {
  const references = extractHighwayReferences(tags.ref ?? "");
  const features = references.map((name): Feature => ({ kind: "highway", name }));
  if (tags.name) features.push({ kind: "street", name: tags.name });
  return [...features, ...extractAddresses(tags, tags.name)];
}
