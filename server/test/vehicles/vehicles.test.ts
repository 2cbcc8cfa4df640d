import { describe, expect, it } from "vitest";
import { MAX_VEHICLE_COUNT } from "../../src/vehicles/vehicles";
import { createTestDriver } from "../support/users";
import { CAR, createTestVehicle } from "../support/vehicles";

describe("POST /vehicles", () => {
  it.each([
    ["abc1d23", "ABC1D23"],
    ["ABC-1234", "ABC1234"],
    [" abc–1234 ", "ABC1234"],
    ["ABC 1D23", "ABC1D23"],
  ])("stores plate %j as %s", async (plate, expected) => {
    const driver = await createTestDriver();

    const response = await driver.post("/vehicles", { ...CAR, plate });

    expect(response.body.plate).toBe(expected);
  });

  it.each([
    [{ plate: "AB12345" }, { plate: "invalid_plate" }],
    [{ plate: null }, { plate: "required" }],
    [{ make: "  " }, { make: "required" }],
    [{ model: "x".repeat(61) }, { model: "too_long" }],
    [{ colour: "Pra\u0000ta" }, { colour: "invalid" }],
    [{ year: 1899 }, { year: "invalid_year" }],
    [{ year: 2052 }, { year: "invalid_year" }],
  ])("rejects %j with field errors %j", async (overrides, expectedFields) => {
    const driver = await createTestDriver();

    const response = await driver.post("/vehicles", { ...CAR, ...overrides });

    expect(response).toMatchObject({ status: 400, body: { fields: expectedFields } });
  });

  it.each([undefined, null, ""])("accepts a machine with plate %j", async (plate) => {
    const driver = await createTestDriver();

    const response = await driver.post("/vehicles", { ...CAR, class: "machine", plate });

    expect(response).toMatchObject({ status: 201, body: { plate: null } });
  });

  it("returns one vehicle for parallel repeats of a request", async () => {
    const driver = await createTestDriver();

    const [first, second] = await Promise.all([
      createTestVehicle(driver),
      createTestVehicle(driver),
    ]);

    expect(second.id).toBe(first.id);
  });

  it("saves two equal machines that have no plate", async () => {
    const driver = await createTestDriver();
    const machine = { class: "machine", plate: null };
    const first = await createTestVehicle(driver, machine);

    const second = await createTestVehicle(driver, machine);

    expect(second.id).not.toBe(first.id);
  });

  it("refuses a vehicle past the limit", async () => {
    const driver = await createTestDriver();
    await Promise.all(
      Array.from({ length: MAX_VEHICLE_COUNT }, (_, index) =>
        createTestVehicle(driver, { plate: `ABC${1000 + index}` }),
      ),
    );

    const response = await driver.post("/vehicles", CAR);

    expect(response.body.code).toBe("vehicle_limit_reached");
  });
});

describe("GET /vehicles", () => {
  it("lists only the driver's own vehicles", async () => {
    const driver = await createTestDriver();
    const vehicle = await createTestVehicle(driver);
    await createTestVehicle(await createTestDriver());

    const response = await driver.get("/vehicles");

    expect(response.body.items).toEqual([vehicle]);
  });
});

describe("PUT /vehicles/{id}", () => {
  it("saves the new values", async () => {
    const driver = await createTestDriver();
    const vehicle = await createTestVehicle(driver);

    const response = await driver.put(`/vehicles/${vehicle.id}`, { ...CAR, colour: "Azul" });

    expect(response.body).toEqual({ ...vehicle, colour: "Azul" });
  });
});

describe("DELETE /vehicles/{id}", () => {
  it("removes the vehicle from the list", async () => {
    const driver = await createTestDriver();
    const vehicle = await createTestVehicle(driver);

    await driver.delete(`/vehicles/${vehicle.id}`);

    expect((await driver.get("/vehicles")).body.items).toEqual([]);
  });
});
