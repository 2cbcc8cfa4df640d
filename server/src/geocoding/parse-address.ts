import { extractHighwayReferences, HIGHWAY_REFERENCE_PATTERN } from "../geodata/highway-reference";

const POSTCODE_PATTERN = /(?:\bcep\W*)?\b(\d{2})\.?(\d{3})[\s\p{Pd}]?(\d{3})\b/iu;
const COUNTRY_PATTERN = /[,-]\s*bra[sz]il\W*$/i;
/** Only at the end of an address, because "BH Shopping" is a name. */
const BELO_HORIZONTE_PATTERN = /\bbh(?=\W*(mg)?$)/i;
const KM_PATTERN = /\bkm\W{0,2}(\d{1,4}(?:[.,]\d{1,3})?)\b/i;
const SEPARATOR_PATTERN = /[,;/(\n]|\s\p{Pd}\s/u;

const HOUSE_NUMBER = String.raw`(?:n(?:[º°o]|[uú]mero)?\.?\s*)?(\d{1,2}\.\d{3}|\d{1,6})[a-z]?\b`;
/** "1000 Av. Paulista" */
const LEADING_NUMBER_PATTERN = /^(\d{1,6}),?\s+((?:r|rua|av|avenida|al|alameda)\b[^,]*)/i;
/** The numbers in "Rua 7" and "Rua 25 de Março" are part of the name. */
const HOUSE_NUMBER_PATTERN = new RegExp(
  String.raw`(?:,\s*|(?<!^(?:r|rua|av|avenida|travessa)\.?)\s)${HOUSE_NUMBER}(?! de?\b)`,
  "i",
);

/** "Av. Paulista, 1000 - Bela Vista" is a name, a house number and an area. */
export interface ParsedAddress {
  name: string;
  /** What follows the number or the first separator. It may also be a landmark or a flat number. */
  area: string;
  houseNumber?: number;
  km?: number;
  highwayReference?: string;
  postcode?: string;
}

function splitAt(
  text: string,
  match: RegExpExecArray | null,
): Pick<ParsedAddress, "name" | "area"> {
  if (!match) return { name: text, area: "" };
  return { name: text.slice(0, match.index), area: text.slice(match.index + match[0].length) };
}

export function parseAddress(query: string): ParsedAddress {
  const postcode = POSTCODE_PATTERN.exec(query)?.slice(1).join("");
  const address = query.replace(POSTCODE_PATTERN, "").replace(COUNTRY_PATTERN, "");
  const [highwayReference] = extractHighwayReferences(address);
  const text = address
    // Written as BR116, the code holds no separator and no house number.
    .replace(HIGHWAY_REFERENCE_PATTERN, (code) =>
      extractHighwayReferences(code).join().replace("-", ""),
    )
    .replace(BELO_HORIZONTE_PATTERN, "Belo Horizonte")
    .replace(LEADING_NUMBER_PATTERN, "$2, $1")
    .replace(/[^\S\n]+/g, " ");
  const codes = { postcode, highwayReference };

  const km = KM_PATTERN.exec(text);
  if (km) return { ...codes, ...splitAt(text, km), km: Number(km[1]?.replace(",", ".")) };

  const houseNumber = HOUSE_NUMBER_PATTERN.exec(text);
  if (!houseNumber) return { ...codes, ...splitAt(text, SEPARATOR_PATTERN.exec(text)) };
  return {
    ...codes,
    ...splitAt(text, houseNumber),
    houseNumber: Number(houseNumber[1]?.replace(".", "")),
  };
}
