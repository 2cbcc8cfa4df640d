import { unescape } from "node:querystring";
import { type Coordinates, coordinatesSchema } from "../core/coordinates";

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const LOCAL_DECIMAL = String.raw`(-?\d{1,3}[.,]\d+)°?`;
/** 23°33'41.0"S and 23.5614° S. O and L are west and east in Portuguese. */
const ANGLE = String.raw`([\d.,]+)\s*[°º]?\s*(?:([\d.,]+)\s*['’′]\s*)?(?:([\d.,]+)\s*(?:["”″]|'')\s*)?([NSEWOL])`;

/** In order of precedence: a link's pin comes before the centre of its viewport. */
const LINK_PATTERNS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},[\s+]*${DECIMAL}`,
  String.raw`(?<![\d-])${DECIMAL}[,/][\s+]*${DECIMAL}`,
].map((pattern) => new RegExp(pattern));
const DECIMAL_PAIR_PATTERN = new RegExp(
  String.raw`^[(\[]?${LOCAL_DECIMAL}[\s,;]+${LOCAL_DECIMAL}[)\]]?$`,
);
const ANGLE_PAIR_PATTERN = new RegExp(String.raw`^${ANGLE}[\s,;]*${ANGLE}$`, "i");

function parseDecimal(text = "0"): number {
  return Number(text.replace(",", "."));
}

function convertAngle([degrees, minutes, seconds, hemisphere = ""]: (
  string | undefined
)[]): number {
  const value = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return /[SWO]/i.test(hemisphere) ? -value : value;
}

function matchCoordinates(text: string): Coordinates | undefined {
  const angles = text.match(ANGLE_PAIR_PATTERN);
  if (angles) return { lat: convertAngle(angles.slice(1, 5)), lng: convertAngle(angles.slice(5)) };

  const patterns = isLink(text) ? LINK_PATTERNS : [DECIMAL_PAIR_PATTERN];
  const pair = patterns.map((pattern) => text.match(pattern)).find(Boolean);
  return pair ? { lat: parseDecimal(pair[1]), lng: parseDecimal(pair[2]) } : undefined;
}

export function isLink(text: string): boolean {
  return /:\/\/|^geo:|\.(com|org|gl|br)\//i.test(text);
}

/** Reads pasted coordinates, or those in the text of a map link. A link is never requested. */
export function parseCoordinates(text: string): Coordinates | undefined {
  return coordinatesSchema.safeParse(matchCoordinates(unescape(text).replace(/[−–]/g, "-"))).data;
}
