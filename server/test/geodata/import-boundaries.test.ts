import { describe, expect, it } from "vitest";
import { findArea } from "../../src/geocoding/find-area";
import { getSeat, importFiles, writeFixture } from "../support/geodata";
import { moveNorth } from "../support/locations";
import { server } from "../support/test-server";
import { createTestReviewer } from "../support/users";

const HALF_SIDE_DEGREES = 0.01;

/** A square of about 2 km around the seat of `city`. */
async function createBoundary(city: string, properties: object) {
  const { lat, lng } = await getSeat(city);
  const [west, east] = [lng - HALF_SIDE_DEGREES, lng + HALF_SIDE_DEGREES];
  const [south, north] = [lat - HALF_SIDE_DEGREES, lat + HALF_SIDE_DEGREES];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: "Feature", properties, geometry: { type: "Polygon", coordinates: [ring] } };
}

async function importText(text: string) {
  return importFiles({ boundaryPaths: [await writeFixture("cities.geojson", text)] });
}

function importFeatures(...features: object[]) {
  return importText(JSON.stringify({ type: "FeatureCollection", features }));
}

async function findCityNorthOfSeat(city: string, distanceKm: number) {
  return (await findArea(server.context, moveNorth(await getSeat(city), distanceKm)))?.city;
}

describe("the boundary import", () => {
  it.each([
    ["Campinas", { ibgeCode: "3509502" }],
    ["Uberlândia", { CD_MUN: 3170206 }],
  ])("replaces the polygon of %s, identified by %j", async (city, properties) => {
    await importFeatures(await createBoundary(city, properties));

    expect([await findCityNorthOfSeat(city, 1), await findCityNorthOfSeat(city, 2)]).toEqual([
      city,
      undefined,
    ]);
  });

  it("keeps the coverage toggle", async () => {
    const reviewer = await createTestReviewer();
    await reviewer.put("/coverage/cities/4113700", { isActive: false });

    await importFeatures(await createBoundary("Londrina", { id: "4113700" }));

    expect(await findArea(server.context, await getSeat("Londrina"))).toMatchObject({
      isActive: false,
    });
  });

  it("keeps the Rio-Niterói bridge covered", async () => {
    await importFeatures(
      await createBoundary("Rio de Janeiro", { id: "3304557" }),
      await createBoundary("Niterói", { id: "3303302" }),
    );

    expect(await findArea(server.context, { lat: -22.871, lng: -43.16 })).toMatchObject({
      isActive: true,
    });
  });

  it("reports the codes that it skips", async () => {
    const messages = await importFeatures(
      await createBoundary("Bauru", { id: "3506003" }),
      await createBoundary("Bauru", { id: "4300001" }),
    );

    expect(messages).toContain("Skipped unknown IBGE codes: 4300001");
  });

  it.each([
    [{ name: "Uberaba" }, "Expected a 7-digit IBGE code"],
    [{ id: "9999999" }, "contains no known IBGE code"],
    [{ id: "4106902" }, "is not near Curitiba"],
  ])("rejects a polygon with properties %j", async (properties, expectedMessage) => {
    await expect(importFeatures(await createBoundary("Uberaba", properties))).rejects.toThrow(
      expectedMessage,
    );
  });

  it("rejects a truncated file", async () => {
    await expect(importText('{"type":"FeatureCollection","features":[')).rejects.toThrow(
      "truncated JSON",
    );
  });

  it("changes no city when one polygon is wrong", async () => {
    const boundaries = [
      await createBoundary("Uberaba", { id: "3170107" }),
      await createBoundary("Uberaba", { id: "4106902" }),
    ];

    await Promise.allSettled([importFeatures(...boundaries)]);

    expect(await findCityNorthOfSeat("Uberaba", 2)).toBe("Uberaba");
  });
});
