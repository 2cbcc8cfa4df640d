import { describe, expect, it } from "vitest";
import { moveNorthByRoad, SALVADOR } from "../support/locations";
import { createTestRequest, DROPOFF, getRequest, PICKUP, postRequest } from "../support/requests";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";
import { CAR, createTestVehicle } from "../support/vehicles";

async function createDriverWithVehicle() {
  const driver = await createTestDriver();
  const vehicle = await createTestVehicle(driver);
  const sendRequest = (input: object = {}, idempotencyKey?: string) =>
    postRequest(driver, { vehicleId: vehicle.id, ...input }, idempotencyKey);
  return { driver, vehicle, sendRequest };
}

describe("POST /requests", () => {
  it("starts a search of 3 minutes within 30 km", async () => {
    const { request } = await createTestRequest();

    expect(request).toMatchObject({
      status: "searching",
      searchRadiusKm: 30,
      searchExpiresAt: "2050-03-16T15:03:00.000Z",
    });
  });

  it("computes the distance itself", async () => {
    const { request } = await createTestRequest({ input: { routeKm: 1, priceCents: 100 } });

    expect(request).toMatchObject({
      routeKm: 20,
      route: { distanceKm: 20, isEstimated: true },
      priceCents: null,
    });
  });

  it("keeps only the details that belong to the service", async () => {
    const { request } = await createTestRequest({
      input: { service: "tire", wheelPosition: "rear_left" },
    });

    expect(request).toMatchObject({
      wheelPosition: "rear_left",
      dropoff: null,
      route: null,
      rolls: null,
    });
  });

  it.each([
    { service: "tow", dropoff: DROPOFF },
    { service: "tire" },
    { service: "jump" },
    { service: "fuel" },
    { service: "locksmith" },
  ])("accepts a $service request without the optional fields", async (input) => {
    const { driver, vehicle } = await createDriverWithVehicle();

    const response = await driver
      .post("/requests", { ...input, vehicleId: vehicle.id, pickup: PICKUP })
      .set("Idempotency-Key", "key");

    expect(response.status).toBe(201);
  });

  it("keeps the vehicle as it was when it is edited", async () => {
    const { driver, vehicle, request } = await createTestRequest();

    await driver.put(`/vehicles/${vehicle.id}`, { ...CAR, colour: "Azul" });

    expect((await getRequest(driver, request.id)).vehicle).toEqual(CAR);
  });

  it.each([
    [{ dropoff: undefined }, { dropoff: "required" }],
    [{ notes: "x".repeat(301) }, { notes: "too_long" }],
    [{ service: "wash" }, { service: "invalid" }],
    [{ pickup: { ...PICKUP, lat: 91 } }, { "pickup.lat": "too_large" }],
    [{ pickup: { ...PICKUP, address: " " } }, { "pickup.address": "required" }],
  ])("rejects input %# and names the invalid field", async (input, expectedFields) => {
    const { sendRequest } = await createDriverWithVehicle();

    expect(await sendRequest(input)).toMatchObject({
      status: 400,
      body: { fields: expectedFields },
    });
  });

  it.each([SALVADOR, { lat: -30, lng: -30 }])(
    "refuses the uncovered pick-up %j",
    async (position) => {
      const { sendRequest } = await createDriverWithVehicle();

      const response = await sendRequest({ pickup: { ...PICKUP, ...position } });

      expect(response.body).toEqual({ code: "not_covered", message: "Not yet covered here" });
    },
  );

  it("accepts a drop-off outside the covered area", async () => {
    await server.pool.query("update coverage_areas set is_active = false where city = 'Campinas'");
    const { sendRequest } = await createDriverWithVehicle();

    const response = await sendRequest({ dropoff: { ...DROPOFF, lat: -22.9056, lng: -47.0608 } });

    expect(response.status).toBe(201);
  });

  it.each([
    [500, undefined],
    [500.1, "route_too_long"],
    [5000, "route_too_long"],
  ])("answers a tow of %d km with error code %s", async (roadKm, expectedCode) => {
    const { sendRequest } = await createDriverWithVehicle();

    const response = await sendRequest({
      dropoff: { ...DROPOFF, ...moveNorthByRoad(PICKUP, roadKm) },
    });

    expect(response.body.code).toBe(expectedCode);
  });

  it("returns 404 for another driver's vehicle", async () => {
    const { vehicle } = await createDriverWithVehicle();

    const response = await postRequest(await createTestDriver(), { vehicleId: vehicle.id });

    expect(response.status).toBe(404);
  });

  it("allows one active request a driver", async () => {
    const { sendRequest } = await createDriverWithVehicle();

    const responses = await Promise.all([sendRequest(), sendRequest()]);

    expect(responses.map((response) => response.body.code).sort()).toEqual([
      "active_request_exists",
      undefined,
    ]);
  });
});

describe("a repeated Idempotency-Key", () => {
  it("gives concurrent sends the same request", async () => {
    const { sendRequest } = await createDriverWithVehicle();

    const [first, second] = await Promise.all([sendRequest({}, "key"), sendRequest({}, "key")]);

    expect(second).toMatchObject({ status: 201, body: first.body });
  });

  it("returns the request even after its vehicle was deleted", async () => {
    const { driver, vehicle, sendRequest } = await createDriverWithVehicle();
    const first = await sendRequest({}, "key");
    await driver.delete(`/vehicles/${vehicle.id}`);

    expect(await sendRequest({}, "key")).toMatchObject({ status: 201, body: first.body });
  });

  it("is refused with a different body", async () => {
    const { sendRequest } = await createDriverWithVehicle();
    await sendRequest({}, "key");

    const response = await sendRequest({ notes: "Outro texto" }, "key");

    expect(response.body.code).toBe("idempotency_key_reused");
  });

  it("does not affect another driver", async () => {
    await (await createDriverWithVehicle()).sendRequest({}, "key");
    const { sendRequest } = await createDriverWithVehicle();

    expect((await sendRequest({}, "key")).status).toBe(201);
  });
});
