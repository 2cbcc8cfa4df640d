import Papa from "papaparse";
import { z } from "zod";
import {
  calculateStraightLineKm,
  type Coordinates,
  latitudeSchema,
  longitudeSchema,
} from "../../src/core/coordinates";
import { normalizeName } from "../../src/geodata/normalize-name";

export interface ReferenceRoute {
  from: Coordinates;
  to: Coordinates;
  roadKm: number;
}

/** Accepts the decimal comma of a Brazilian spreadsheet. */
const decimalSchema = z
  .string()
  .trim()
  .regex(/^[-+−]?\d*[.,]?\d+(e[-+]?\d+)?$/i)
  .transform((text) => Number(text.replace(",", ".").replace("−", "-")));

const rowSchema = z.object({
  fromLat: decimalSchema.pipe(latitudeSchema),
  fromLng: decimalSchema.pipe(longitudeSchema),
  toLat: decimalSchema.pipe(latitudeSchema),
  toLng: decimalSchema.pipe(longitudeSchema),
  roadKm: decimalSchema.pipe(z.number().positive()),
});

const DELIMITERS = [",", ";", "\t", "|"];
const COLUMN_NAMES = Object.keys(rowSchema.shape);

/** "From Lat" and "from_lat" both name the column fromLat. */
function findColumnName(cell: string): string | undefined {
  const key = normalizeName(cell).replaceAll(" ", "");
  return COLUMN_NAMES.find((name) => name.toLowerCase() === key);
}

function isHeader(cells: string[]): boolean {
  const names = cells.map(findColumnName);
  return COLUMN_NAMES.every((name) => names.filter((other) => other === name).length === 1);
}

function convertRow(header: string[], cells: string[], rowNumber: number): ReferenceRoute {
  if (cells.slice(header.length).join("").trim() !== "") {
    throw new Error(`Row ${rowNumber} has ${cells.length} cells; the header has ${header.length}`);
  }
  const record = Object.fromEntries(
    header.map((name, index) => [findColumnName(name), cells[index]]),
  );
  const result = rowSchema.safeParse(record);
  if (!result.success) {
    const column = String(result.error.issues[0]?.path[0]);
    throw new Error(
      `Row ${rowNumber}: ${column} must be a plain number in range; found "${record[column] ?? ""}"`,
    );
  }
  const { fromLat, fromLng, toLat, toLng, roadKm } = result.data;
  const route = { from: { lat: fromLat, lng: fromLng }, to: { lat: toLat, lng: toLng }, roadKm };
  if (roadKm < calculateStraightLineKm(route.from, route.to) / 2) {
    throw new Error(
      `Row ${rowNumber}: roadKm ${roadKm} is less than half the straight line; use km without a thousands separator`,
    );
  }
  return route;
}

/** Ignores rows above the header, empty rows and other columns. */
export function parseReferenceRoutes(csv: string): ReferenceRoute[] {
  const text = csv.replace(/\r\n?/g, "\n");
  const rows = DELIMITERS.map((delimiter) => Papa.parse<string[]>(text, { delimiter }).data).find(
    (data) => data.some(isHeader),
  );
  const header = rows?.find(isHeader);
  if (!rows || !header) {
    throw new Error(
      `Expected a UTF-8 CSV file whose header has each of these columns once: ${COLUMN_NAMES.join(", ")}`,
    );
  }

  const headerIndex = rows.indexOf(header);
  const routes = rows.flatMap((cells, index) =>
    index > headerIndex && cells.join("").trim() !== "" ? convertRow(header, cells, index + 1) : [],
  );
  if (routes.length === 0) throw new Error("The CSV file has no row below its header");
  return routes;
}
