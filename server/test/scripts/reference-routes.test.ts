import { describe, expect, it } from "vitest";
import { parseReferenceRoutes } from "../../scripts/geo/reference-routes";

const HEADER = "fromLat,fromLng,toLat,toLng,roadKm";
const ROW = "-23.5,-46.6,-22.9,-47.1,95.4";

describe("parseReferenceRoutes", () => {
  it.each([
    ["commas", `${HEADER}\n${ROW}\n`],
    ["a byte order mark and CRLF", `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ["mixed line ends", `${HEADER}\n${ROW}\r\n`],
    [
      "semicolons and decimal commas",
      "fromLat;fromLng;toLat;toLng;roadKm\n-23,5;-46,6;-22,9;-47,1;95,4",
    ],
    ["a title and empty rows", `Routes\n\n${HEADER}\n,,,,\n${ROW}\n\n`],
    [
      "other columns and spellings",
      "Road km,note,from_lat,from_lng,to_lat,to_lng\n95.4,x,-23.5,-46.6,-22.9,-47.1",
    ],
  ])("reads a file with %s", (_description, csv) => {
    expect(parseReferenceRoutes(csv)).toEqual([
      { from: { lat: -23.5, lng: -46.6 }, to: { lat: -22.9, lng: -47.1 }, roadKm: 95.4 },
    ]);
  });

  it.each([
    [ROW, "header has each of these columns"],
    [HEADER, "no row below its header"],
    [
      `${HEADER}\n-23.5,-46.6,-22.9,-47.1,n/a`,
      'Row 2: roadKm must be a plain number in range; found "n/a"',
    ],
    [`${HEADER}\n-23.5,-46.6,-22.9,-47.1,95,4`, "Row 2 has 6 cells"],
    [`${HEADER}\n-23.5,-46.6,-15.8,-47.9,"1,005"`, "Row 2: roadKm 1.005 is less than"],
  ])("rejects %j with %j", (csv, expectedMessage) => {
    expect(() => parseReferenceRoutes(csv)).toThrow(expectedMessage);
  });
});
