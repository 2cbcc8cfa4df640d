import { type SQL, sql } from "drizzle-orm";
import { customType, type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";
import type { Coordinates } from "../coordinates";

// A point in little-endian EWKB: byte order (1 byte), type (4), SRID (4), x (8), y (8).
const EWKB_X_OFFSET = 9;
const EWKB_Y_OFFSET = 17;

function formatPoint({ lat, lng }: Coordinates): string {
  return `SRID=4326;POINT(${lng} ${lat})`;
}

export const geographyPoint = customType<{ data: Coordinates; driverData: string }>({
  dataType: () => "geography",
  toDriver: formatPoint,
  fromDriver: (hex) => {
    const bytes = Buffer.from(hex, "hex");
    return { lat: bytes.readDoubleLE(EWKB_Y_OFFSET), lng: bytes.readDoubleLE(EWKB_X_OFFSET) };
  },
});

export function toGeography(coordinates: Coordinates): SQL {
  return sql`${formatPoint(coordinates)}::geography`;
}

export function timestamptz(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3, mode: "date" });
}
