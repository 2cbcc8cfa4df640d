import type { RoadRow } from "../tables";
import type { Tags } from "./read-elements";

type RoadClass = Pick<RoadRow, "level" | "speedKmh">;

export interface RoadProfile extends RoadClass {
  direction: "both" | "forward" | "backward";
}

/** Typical speeds with junctions and traffic. They choose the route; the ETA does not use them. */
const CLASS_BY_HIGHWAY_TAG = new Map<string | undefined, RoadClass>([
  ["motorway", { level: "major", speedKmh: 90 }],
  ["motorway_link", { level: "major", speedKmh: 50 }],
  ["trunk", { level: "major", speedKmh: 80 }],
  ["trunk_link", { level: "major", speedKmh: 50 }],
  ["primary", { level: "major", speedKmh: 65 }],
  ["primary_link", { level: "major", speedKmh: 50 }],
  ["secondary", { level: "major", speedKmh: 55 }],
  ["secondary_link", { level: "major", speedKmh: 50 }],
  ["tertiary", { level: "major", speedKmh: 45 }],
  ["tertiary_link", { level: "major", speedKmh: 45 }],
  ["unclassified", { level: "major", speedKmh: 35 }],
  ["residential", { level: "minor", speedKmh: 30 }],
  ["road", { level: "minor", speedKmh: 20 }],
  ["service", { level: "minor", speedKmh: 15 }],
  ["living_street", { level: "minor", speedKmh: 10 }],
]);
const FERRY_CLASS: RoadClass = { level: "major", speedKmh: 8 };
const DESTINATION_ONLY_CLASS: RoadClass = { level: "minor", speedKmh: 5 };
const UNPAVED_SPEED_KMH = 25;

/** From the most specific key to the most general. */
const ACCESS_KEYS = ["motorcar", "motor_vehicle", "vehicle", "access"];
const OPEN_ACCESS = /\b(yes|permissive|designated|unknown)\b/;
const DESTINATION_ACCESS = /\b(destination|customers|delivery)\b/;
const UNPAVED_SURFACE = /^(unpaved|dirt|earth|ground|gravel|compacted|sand|mud|grass)$/;
const SOLID_BARRIER = /^(bollard|block|jersey_barrier|cycle_barrier|fence|wall|stile|turnstile)$/;

function getAccess(tags: Tags): "open" | "destination" | "closed" | "untagged" {
  const value = ACCESS_KEYS.map((key) => tags[key]).find((tag) => tag !== undefined);
  if (value === undefined) return "untagged";
  if (OPEN_ACCESS.test(value)) return "open";
  return DESTINATION_ACCESS.test(value) ? "destination" : "closed";
}

function getDirection({ oneway, junction, highway }: Tags): RoadProfile["direction"] {
  if (oneway === "-1") return "backward";
  if (oneway !== undefined) return /^(yes|true|1)$/.test(oneway) ? "forward" : "both";
  const isImpliedOneWay =
    junction === "roundabout" || junction === "circular" || highway === "motorway";
  return isImpliedOneWay ? "forward" : "both";
}

function findRoadClass(tags: Tags): RoadClass | undefined {
  const access = getAccess(tags);
  if (tags.route === "ferry") return access === "open" ? FERRY_CLASS : undefined;

  const roadClass = CLASS_BY_HIGHWAY_TAG.get(tags.highway);
  // A reversible lane is legal in each direction for only a part of the day.
  if (access === "closed" || tags.area === "yes" || tags.oneway === "reversible") return undefined;
  return roadClass && access === "destination" ? DESTINATION_ONLY_CLASS : roadClass;
}

/** Returns undefined for a way that a car may not use. */
export function findRoadProfile(tags: Tags = {}): RoadProfile | undefined {
  const roadClass = findRoadClass(tags);
  if (!roadClass) return undefined;

  const postedSpeedKmh = Number.parseInt(tags.maxspeed ?? "");
  const speedKmh = Math.min(
    roadClass.speedKmh,
    postedSpeedKmh > 0 ? postedSpeedKmh : Infinity,
    UNPAVED_SURFACE.test(tags.surface ?? "") ? UNPAVED_SPEED_KMH : Infinity,
  );
  return { level: roadClass.level, speedKmh, direction: getDirection(tags) };
}

export function isBlockingBarrier(tags: Tags | undefined): boolean {
  if (tags?.barrier === undefined) return false;
  const access = getAccess(tags);
  return access === "closed" || (access === "untagged" && SOLID_BARRIER.test(tags.barrier));
}
