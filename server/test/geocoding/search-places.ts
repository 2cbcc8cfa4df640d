import type { Coordinates } from "../../src/core/coordinates";
import type { Place } from "../../src/geocoding/schemas";
import { createTestDriver } from "../support/users";

export async function searchPlaces(query: string, position?: Coordinates): Promise<Place[]> {
  const driver = await createTestDriver();
  const response = await driver.get("/geocoding/search", { query, ...position }).expect(200);
  return response.body.items;
}
