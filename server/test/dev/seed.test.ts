import { describe, expect, it } from "vitest";
import { SIMULATED_COMPANIES } from "../../dev/seed/companies";
import { seedDatabase } from "../../dev/seed/seed-database";
import { calculateStraightLineKm, type Coordinates } from "../../src/core/coordinates";
import { SEARCH_RADII_KM } from "../../src/matching/search";
import { server } from "../support/test-server";

async function countRows() {
  const { rows } = await server.pool.query(`
    select (select count(*) from users) as users, (select count(*) from requests) as requests,
      (select count(*) from vehicles) as vehicles, (select count(*) from documents) as documents`);
  return rows[0];
}

describe("the development seed", () => {
  it("adds nothing when it runs again", async () => {
    await seedDatabase(server.context);
    const rowCounts = await countRows();

    await seedDatabase(server.context);

    expect(await countRows()).toEqual(rowCounts);
  });

  it.each(["São Paulo", "Rio de Janeiro", "Belo Horizonte", "Curitiba"])(
    "places three professionals within the search radius of all of %s",
    async (city) => {
      const { rows: points } = await server.pool.query<Coordinates>(
        `select ST_Y(geom) as lat, ST_X(geom) as lng
         from coverage_areas, ST_DumpPoints(ST_GeneratePoints(polygon, 3000, 1)) where city = $1`,
        [city],
      );

      const companyCounts = points.map(
        (point) =>
          SIMULATED_COMPANIES.filter(
            ({ position }) => calculateStraightLineKm(point, position) <= SEARCH_RADII_KM[0],
          ).length,
      );

      expect(companyCounts.filter((count) => count >= 3)).toHaveLength(3000);
    },
  );
});
