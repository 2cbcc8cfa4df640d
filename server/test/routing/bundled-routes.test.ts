import { eq } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculateStraightLineKm } from "../../src/core/coordinates";
import { coverageAreas } from "../../src/coverage/tables";
import { LineIndexBuilder } from "../../src/routing/geometry/line-index";
import { loadEstimateRouter } from "../../src/routing/load-routers";
import { MAX_GEOMETRY_POINT_COUNT, planRoute } from "../../src/routing/route-planner";
import { getSeat } from "../support/geodata";
import { moveNorth, SALVADOR, SAO_PAULO } from "../support/locations";
import { server } from "../support/test-server";
import { findLargestStepKm } from "./find-largest-step";

const GUANABARA_BAY_CENTER = { lat: -22.77, lng: -43.12 };

const routers = { estimate: await loadEstimateRouter(server.context.database) };

async function planBetweenSeats(fromCity: string, toCity: string) {
  return planRoute(routers, await getSeat(fromCity), await getSeat(toCity));
}

describe("routes on the bundled data", () => {
  it("are marked as estimated", () => {
    expect(planRoute(routers, SAO_PAULO, moveNorth(SAO_PAULO, 5)).isEstimated).toBe(true);
  });

  it("follow the highway from São Paulo to Rio, which is about 430 km", async () => {
    const { distanceKm } = await planBetweenSeats("São Paulo", "Rio de Janeiro");

    expect(distanceKm / 430).toBeCloseTo(1, 1);
  });

  it("go around the bay from Rio to Magé", async () => {
    const { geometry } = await planBetweenSeats("Rio de Janeiro", "Magé");

    const lines = new LineIndexBuilder();
    lines.addLine(geometry);
    expect(lines.build().findNearestPoint(GUANABARA_BAY_CENTER)?.distanceDegrees).toBeGreaterThan(
      0.06,
    );
  });

  it("charge for the detour around the bay", async () => {
    const [from, to] = [await getSeat("Rio de Janeiro"), await getSeat("Magé")];

    expect(planRoute(routers, from, to).distanceKm).toBeGreaterThan(
      1.5 * calculateStraightLineKm(from, to),
    );
  });

  it.each([
    ["Rio de Janeiro", "Niterói"],
    ["Santos", "Guarujá"],
    ["Caraguatatuba", "Ilhabela"],
  ])("use the bridge or ferry from %s to %s", async (fromCity, toCity) => {
    const [from, to] = [await getSeat(fromCity), await getSeat(toCity)];

    expect(planRoute(routers, from, to).distanceKm).toBeLessThan(
      2 * calculateStraightLineKm(from, to),
    );
  });

  it("add no detour on an island that the land outline omits", () => {
    const paqueta = { lat: -22.765, lng: -43.108 };

    expect(planRoute(routers, paqueta, moveNorth(paqueta, 1)).distanceKm).toBe(1.3);
  });

  it("reach every covered seat through the network", async () => {
    const cities = await server.context.database
      .select({ city: coverageAreas.city, seat: coverageAreas.seat })
      .from(coverageAreas)
      .where(eq(coverageAreas.isActive, true));
    const origin = await getSeat("Goiânia");

    const unreachableCities = cities.filter(
      ({ seat }) => planRoute(routers, origin, seat).geometry.length === 2,
    );

    expect(unreachableCities).toEqual([]);
  });

  it.each([
    ["São Paulo", "São Paulo", "Campinas"],
    ["Belo Horizonte", "Belo Horizonte", "Ouro Preto"],
    ["Curitiba", "Curitiba", "Ponta Grossa"],
    ["Rio de Janeiro", "Belford Roxo", "Guapimirim"],
  ])("from %s have no jump while the drop-off moves from %s to %s", async (origin, first, last) => {
    const stepKm = findLargestStepKm(routers, await getSeat(origin), [
      await getSeat(first),
      await getSeat(last),
    ]);

    expect(stepKm).toBeLessThan(0.5);
  });

  it("are never shorter than the straight line", () => {
    const position = fc.record({
      lat: fc.integer({ min: -35_000, max: 6000 }).map((value) => value / 1000),
      lng: fc.integer({ min: -75_000, max: -30_000 }).map((value) => value / 1000),
    });

    fc.assert(
      fc.property(position, position, (from, to) => {
        expect(planRoute(routers, from, to).distanceKm).toBeGreaterThanOrEqual(
          calculateStraightLineKm(from, to),
        );
      }),
    );
  });

  it.each([
    [0, 0],
    [0.02, 0.1],
  ])("round a straight line of %d km to %d km", (straightLineKm, expectedKm) => {
    expect(planRoute(routers, SAO_PAULO, moveNorth(SAO_PAULO, straightLineKm)).distanceKm).toBe(
      expectedKm,
    );
  });

  it("simplify the geometry of a long route", async () => {
    const { geometry } = planRoute(routers, await getSeat("Porto Alegre"), SALVADOR);

    expect(geometry.length).toBeLessThanOrEqual(MAX_GEOMETRY_POINT_COUNT);
  });
});
