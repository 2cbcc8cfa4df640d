import { STATES } from "./states";

const NETWORK_CODES = ["BR", ...STATES.map(({ code }) => code)];

/** Matches BR-116, br 116 and SP55, and state roads on a federal route such as MGC-135. */
export const HIGHWAY_REFERENCE_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d])((?:${NETWORK_CODES.join("|")})C?)[\s\p{Pd}]?(\d{2,3})(?![\d/])`,
  "giu",
);

/** Returns the highway codes in `text` in their official form: "sp 55; BR101" → SP-055, BR-101. */
export function extractHighwayReferences(text: string): string[] {
  return Array.from(
    text.matchAll(HIGHWAY_REFERENCE_PATTERN),
    ([, network = "", number = ""]) => `${network.toUpperCase()}-${number.padStart(3, "0")}`,
  );
}
