import { describe, expect, it, onTestFinished, vi } from "vitest";
import { ROUTE_WORKER_URL } from "../../dev/route-worker-url";
import {
  IMPORT_POLL_INTERVAL_MS,
  startRouteCalculator,
} from "../../src/routing/start-route-calculator";
import { createPoint, createRoad, importShapes } from "../support/geodata";
import { moveNorthByRoad, SAO_PAULO } from "../support/locations";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";

const DROPOFF = createPoint(2, 0);
const RELOAD_TIMEOUT_MS = 45_000;

async function startCalculator(databaseUrl = server.context.config.DATABASE_URL) {
  const { pool, context } = server;
  const calculator = await startRouteCalculator({
    pool,
    databaseUrl,
    logger: context.logger,
    workerUrl: ROUTE_WORKER_URL,
  });
  onTestFinished(() => calculator.stop());
  return calculator;
}

describe("startRouteCalculator", () => {
  it("answers from the roads in the database", async () => {
    await importShapes([createRoad("0,0 0,1 2,1 2,0")]);
    const calculator = await startCalculator();

    expect(await calculator.calculateApproachDistancesKm([SAO_PAULO], DROPOFF)).toEqual([4]);
  });

  it("loads a new import without a restart", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    onTestFinished(() => void vi.useRealTimers());
    const calculator = await startCalculator();

    await importShapes([createRoad("0,0 0,3 2,3 2,0")]);
    vi.advanceTimersByTime(IMPORT_POLL_INTERVAL_MS);

    await expect
      .poll(() => calculator.calculateRoute(SAO_PAULO, DROPOFF), { timeout: RELOAD_TIMEOUT_MS })
      .toMatchObject({ distanceKm: 8 });
  });

  it("fails to start when the worker cannot load the graph", async () => {
    await expect(startCalculator(`${server.context.config.DATABASE_URL}_missing`)).rejects.toThrow(
      "does not exist",
    );
  });
});

describe("GET /routes", () => {
  const { lat: toLat, lng: toLng } = moveNorthByRoad(SAO_PAULO, 20);
  const query = { fromLat: SAO_PAULO.lat, fromLng: SAO_PAULO.lng, toLat, toLng };

  it("returns the calculator's route", async () => {
    const driver = await createTestDriver();

    const response = await driver.get("/routes", query);

    expect(response.body).toMatchObject({ distanceKm: 20, isEstimated: true });
  });

  it("rejects a coordinate that is out of range", async () => {
    const driver = await createTestDriver();

    const response = await driver.get("/routes", { ...query, toLng: -181 });

    expect(response.body.fields).toEqual({ toLng: "too_small" });
  });
});
