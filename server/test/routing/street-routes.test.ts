import { describe, expect, it } from "vitest";
import { loadEstimateRouter, loadStreetRouter } from "../../src/routing/load-routers";
import { planApproachDistancesKm, planRoute } from "../../src/routing/route-planner";
import { createPoint, createRoad, createShape, importShapes } from "../support/geodata";
import type { OsmShape } from "../support/osm-file";
import { server } from "../support/test-server";
import { findLargestStepKm } from "./find-largest-step";

const WEST = createPoint(0, 0);
const EAST = createPoint(2, 0);
/** 2 km from WEST to EAST. */
const DIRECT_PATH = "0,0 1,0 2,0";
/** 4 km from WEST to EAST. */
const DETOUR_PATH = "0,0 0,1 2,1 2,0";
const ONE_WAY_BLOCK = [createRoad(DIRECT_PATH, { oneway: "yes" }), createRoad(DETOUR_PATH)];

const estimate = await loadEstimateRouter(server.context.database);

async function loadRouters(shapes: OsmShape[]) {
  await importShapes(shapes);
  return { estimate, streets: await loadStreetRouter(server.context.database) };
}

describe("routes on imported roads", () => {
  it.each<[OsmShape["tags"], number, number]>([
    [{}, 2, 2],
    [{ oneway: "yes" }, 2, 4],
    [{ oneway: "-1" }, 4, 2],
    [{ junction: "roundabout" }, 2, 4],
    [{ highway: "motorway" }, 2, 4],
    [{ highway: "footway" }, 4, 4],
    [{ access: "private" }, 4, 4],
    [{ motor_vehicle: "no" }, 4, 4],
    [{ access: "no", motorcar: "yes" }, 2, 2],
    [{ access: "destination" }, 4, 4],
  ])("with a direct road tagged %j are %i km out and %i km back", async (tags, outKm, backKm) => {
    const routers = await loadRouters([createRoad(DIRECT_PATH, tags), createRoad(DETOUR_PATH)]);

    const routes = [planRoute(routers, WEST, EAST), planRoute(routers, EAST, WEST)];

    expect(routes.map(({ distanceKm }) => distanceKm)).toEqual([outKm, backKm]);
  });

  it.each([
    ["80", 4],
    ["40", 2],
  ])(
    "take the quicker way when the detour is a trunk limited to %s km/h",
    async (maxspeed, expectedKm) => {
      const routers = await loadRouters([
        createRoad(DIRECT_PATH),
        createRoad(DETOUR_PATH, { highway: "trunk", maxspeed }),
      ]);

      expect(planRoute(routers, WEST, EAST).distanceKm).toBe(expectedKm);
    },
  );

  it.each([
    ["bollard", 4],
    ["toll_booth", 2],
  ])("with a %s on the direct road are %i km", async (barrier, expectedKm) => {
    const routers = await loadRouters([...ONE_WAY_BLOCK, createShape("1,0", { barrier })]);

    expect(planRoute(routers, WEST, EAST).distanceKm).toBe(expectedKm);
  });

  it("use a car ferry", async () => {
    const ferry = createShape(DIRECT_PATH, { route: "ferry", motor_vehicle: "yes" });
    const routers = await loadRouters([ferry, createRoad("2,0 2,1")]);

    expect(planRoute(routers, WEST, createPoint(2, 1))).toMatchObject({
      distanceKm: 3,
      isEstimated: false,
    });
  });

  it.each([
    [0.5, 1.5, 1],
    [1.5, 0.5, 5],
  ])("from km %d to km %d of one one-way road are %i km", async (fromKm, toKm, expectedKm) => {
    const routers = await loadRouters(ONE_WAY_BLOCK);

    const route = planRoute(routers, createPoint(fromKm + 0.01, 0), createPoint(toKm, 0));

    expect(route.distanceKm).toBe(expectedKm);
  });

  it("return the geometry of the roads", async () => {
    const routers = await loadRouters(ONE_WAY_BLOCK);

    const { geometry } = planRoute(routers, EAST, WEST);

    const expectedPoints = createRoad(DETOUR_PATH).points.reverse();
    expect(geometry).toEqual(
      expectedPoints.map(({ lat, lng }) => ({
        lat: expect.closeTo(lat, 4),
        lng: expect.closeTo(lng, 4),
      })),
    );
  });

  it("snap past a nearer road that is connected to nothing", async () => {
    const routers = await loadRouters([
      ...ONE_WAY_BLOCK,
      createRoad("2,0 3,0"),
      createRoad("1,1.1 1.2,1.1"),
    ]);

    expect(planRoute(routers, createPoint(1, 1.1), WEST)).toMatchObject({
      distanceKm: 2,
      isEstimated: false,
    });
  });

  it("become the bundled estimate far outside the imported area", async () => {
    const routers = await loadRouters(ONE_WAY_BLOCK);
    const dropoff = createPoint(0, 60);

    expect(planRoute(routers, EAST, dropoff)).toEqual(planRoute({ estimate }, EAST, dropoff));
  });

  it("are marked as estimated when an end is 500 m from the roads", async () => {
    const routers = await loadRouters(ONE_WAY_BLOCK);

    expect(planRoute(routers, EAST, createPoint(-0.5, 0)).isEstimated).toBe(true);
  });

  it("have no jump while the drop-off leaves the imported area", async () => {
    const routers = await loadRouters(ONE_WAY_BLOCK);

    expect(findLargestStepKm(routers, EAST, [WEST, createPoint(-30, 0)])).toBeLessThan(0.25);
  });

  it("give each approach its own legal distance, in the order of the origins", async () => {
    const routers = await loadRouters(ONE_WAY_BLOCK);

    const distancesKm = planApproachDistancesKm(
      routers,
      [createPoint(1, 0), WEST, createPoint(1, 1)],
      WEST,
    );

    expect(distancesKm).toEqual([5, 0, 2]);
  });
});
