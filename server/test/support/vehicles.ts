import type { TestUser } from "./users";

export const CAR = {
  class: "car",
  make: "Fiat",
  model: "Argo",
  year: 2021,
  plate: "ABC1D23",
  colour: "Prata",
};

export async function createTestVehicle(driver: TestUser, overrides: object = {}) {
  const response = await driver.post("/vehicles", { ...CAR, ...overrides }).expect(201);
  return response.body;
}
