import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { describe, expect, it } from "vitest";
import { addresses, kmMarkers, places } from "../../src/geocoding/tables";
import { roads } from "../../src/geodata/tables";
import { searchPlaces } from "../geocoding/search-places";
import { TOWN } from "../geocoding/town";
import {
  createRoad,
  createShape,
  fixtureDirectory,
  importFiles,
  importShapes,
  writeFixture,
} from "../support/geodata";
import { encodeOsmFile } from "../support/osm-file";
import { server } from "../support/test-server";

const TOWN_FILE = encodeOsmFile(TOWN);
const NOT_PBF_MESSAGE = "bad.osm.pbf is truncated or is not an OpenStreetMap PBF file";

function countRows() {
  return Promise.all(
    [roads, places, addresses, kmMarkers].map((table) => server.context.database.$count(table)),
  );
}

describe("the OpenStreetMap import", () => {
  it("gives the same rows when it is repeated", async () => {
    await importShapes(TOWN);
    const expectedCounts = await countRows();

    await importShapes(TOWN);

    expect(await countRows()).toEqual(expectedCounts);
  });

  it("removes the streets of the previous import", async () => {
    await importShapes(TOWN);

    await importShapes([createRoad("0,0 1,0")]);

    expect(await searchPlaces("Avenida Paulista")).toEqual([]);
  });

  it("stores an address that is in two overlapping extracts once", async () => {
    const filePath = await writeFixture("town.osm.pbf", TOWN_FILE);

    const messages = await importFiles({ osmPaths: [filePath, filePath] });

    expect(messages).toContain("Addresses: 3");
  });

  it("reports its progress", async () => {
    expect(await importShapes(TOWN)).toContain("3/4 Writing roads: town.osm.pbf 100%");
  });

  it("runs as an npm script with a path relative to the shell's directory", async () => {
    await writeFixture("relative.osm.pbf", TOWN_FILE);
    const parameters = [
      "run",
      "geo:import",
      "--prefix",
      process.cwd(),
      "--",
      "--osm",
      "relative.osm.pbf",
    ];
    const env = { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL };

    const { stdout } = await promisify(execFile)("npm", parameters, { cwd: fixtureDirectory, env });

    expect(stdout).toContain("Import complete");
  });

  describe.each([
    ["a truncated file", TOWN_FILE.subarray(0, -20), NOT_PBF_MESSAGE],
    ["a corrupt block", Buffer.from(TOWN_FILE).fill(7, 200, 260), NOT_PBF_MESSAGE],
    ["an empty file", "", NOT_PBF_MESSAGE],
    ["an XML file", '<?xml version="1.0"?><osm></osm>', NOT_PBF_MESSAGE],
    [
      "a file without roads",
      encodeOsmFile([createShape("0,0", { amenity: "fuel" })]),
      "contains no drivable road",
    ],
    [
      "an extract from abroad",
      encodeOsmFile([createRoad("5000,7000 5001,7000")]),
      "lies in Brazil",
    ],
  ])("of %s", (_description, content, expectedMessage) => {
    const importContent = async () =>
      importFiles({ osmPaths: [await writeFixture("bad.osm.pbf", content)] });

    it("names the cause", async () => {
      await expect(importContent()).rejects.toThrow(expectedMessage);
    });

    it("changes nothing", async () => {
      await importShapes(TOWN);
      const expectedCounts = await countRows();

      await Promise.allSettled([importContent()]);

      expect(await countRows()).toEqual(expectedCounts);
    });
  });
});
