import { beforeAll, describe, expect, it } from "vitest";
import type { Coordinates } from "../../src/core/coordinates";
import { createPoint, importShapes } from "../support/geodata";
import { SALVADOR, SAO_PAULO } from "../support/locations";
import { createTestDriver } from "../support/users";
import { TOWN } from "./town";

async function reverseGeocode(coordinates: Coordinates) {
  const driver = await createTestDriver();
  const response = await driver.get("/geocoding/reverse", coordinates).expect(200);
  return response.body;
}

describe("GET /geocoding/reverse", () => {
  beforeAll(async () => {
    await importShapes(TOWN);
  });

  it.each([
    ["at a house", createPoint(0.5, 0), "Avenida Paulista, 1000"],
    ["200 m from a house", createPoint(0.7, 0), "Avenida Paulista"],
    ["near a km marker", createPoint(2.3, 5), "Rodovia Presidente Dutra (BR-116), km 230"],
    ["2 km from a km marker", createPoint(4, 5), "Rodovia Presidente Dutra (BR-116)"],
    ["200 m from a street", createPoint(0.6, 0.2), "Vila Aurora"],
    ["far from every district", createPoint(-44, 70), "Campinas"],
    ["at sea", { lat: -30, lng: -30 }, "-30.00000, -30.00000"],
    ["at the pole", { lat: 90, lng: 180 }, "90.00000, 180.00000"],
  ])("names a position %s", async (_description, coordinates, expectedTitle) => {
    const { title } = await reverseGeocode(coordinates);

    expect(title).toBe(expectedTitle);
  });

  it("puts the district, city and state in the label", async () => {
    const { label } = await reverseGeocode(createPoint(0.5, 0));

    expect(label).toBe("Avenida Paulista, 1000, Vila Aurora, São Paulo - SP");
  });

  it.each([
    [SAO_PAULO, { ibgeCode: "3550308", isCovered: true }],
    [SALVADOR, { ibgeCode: "2927408", isCovered: false }],
    [
      { lat: 0, lng: 0 },
      { ibgeCode: null, isCovered: false },
    ],
  ])("reports the coverage of %j as %j", async (coordinates, expected) => {
    expect(await reverseGeocode(coordinates)).toMatchObject(expected);
  });
});
