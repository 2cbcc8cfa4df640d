import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { eq } from "drizzle-orm";
import { afterAll } from "vitest";
import { getSingleRow } from "../../src/core/database/client";
import { coverageAreas } from "../../src/coverage/tables";
import { importGeodata } from "../../src/geodata/import-geodata";
import { moveNorth, SAO_PAULO } from "./locations";
import { encodeOsmFile, type OsmShape } from "./osm-file";
import { server } from "./test-server";

const KM_PER_LONGITUDE_DEGREE = 101.925;

export const fixtureDirectory = await mkdtemp(join(tmpdir(), "pisca-geodata-"));
afterAll(() => rm(fixtureDirectory, { recursive: true }));

/** A position given in km from a point in São Paulo. */
export function createPoint(eastKm: number, northKm: number) {
  return {
    ...moveNorth(SAO_PAULO, northKm),
    lng: SAO_PAULO.lng + eastKm / KM_PER_LONGITUDE_DEGREE,
  };
}

/** `path` lists createPoint offsets: "0,0 1,0" is a way that runs 1 km east. */
export function createShape(path: string, tags: OsmShape["tags"]): OsmShape {
  const points = path.split(" ").map((offsets) => {
    const [eastKm, northKm] = offsets.split(",");
    return createPoint(Number(eastKm), Number(northKm));
  });
  return { points, tags };
}

export function createRoad(path: string, tags: OsmShape["tags"] = {}) {
  return createShape(path, { highway: "residential", ...tags });
}

export async function writeFixture(fileName: string, content: string | Uint8Array) {
  const filePath = join(fixtureDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

/** Returns the progress messages. */
export async function importFiles(files: Parameters<typeof importGeodata>[1]) {
  const messages: string[] = [];
  await importGeodata(server.context.database, files, (message) => messages.push(message));
  return messages;
}

export async function importShapes(shapes: OsmShape[]) {
  return importFiles({ osmPaths: [await writeFixture("town.osm.pbf", encodeOsmFile(shapes))] });
}

export async function getSeat(city: string) {
  const rows = await server.context.database
    .select({ seat: coverageAreas.seat })
    .from(coverageAreas)
    .where(eq(coverageAreas.city, city));
  return getSingleRow(rows).seat;
}
