import { describe, expect, it } from "vitest";
import { createRequestWithTwoOffers, createTestJob } from "../support/requests";
import { server } from "../support/test-server";

describe("the database", () => {
  it.each([
    ["driver_id", "requests_one_active_per_driver"],
    ["professional_id", "requests_one_active_per_professional"],
  ])("refuses two active requests with one %s", async (column, constraint) => {
    await createTestJob();
    await createTestJob();

    const update = server.pool.query(
      `update requests set ${column} = (select ${column} from requests limit 1)`,
    );

    await expect(update).rejects.toMatchObject({ constraint });
  });

  it.each([
    ["status = 'hired'", "offers_one_hired_per_request"],
    [
      "professional_id = (select professional_id from offers limit 1)",
      "offers_one_per_professional_and_request",
    ],
  ])("refuses two offers of a request with %s", async (assignment, constraint) => {
    await createRequestWithTwoOffers();

    const update = server.pool.query(`update offers set ${assignment}`);

    await expect(update).rejects.toMatchObject({ constraint });
  });

  it("refuses two ratings of a request", async () => {
    const { driver, request } = await createTestJob({ status: "completed" });
    await driver.put(`/requests/${request.id}/rating`, { stars: 4 }).expect(200);

    const insertion = server.pool.query(`
      insert into ratings (request_id, professional_id, stars, created_at)
      select request_id, professional_id, stars, created_at from ratings`);

    await expect(insertion).rejects.toMatchObject({ constraint: "ratings_one_per_request" });
  });
});
