import { describe, expect, it } from "vitest";
import { HOUR_MS, SECOND_MS } from "../../src/core/clock";
import { createTestProfessional, type TestProfessional } from "../support/professionals";
import { createRequestWithOffer, createTestJob, listOffers } from "../support/requests";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";

async function createCompletedJob(professional?: TestProfessional) {
  const job = await createTestJob({ status: "completed", professional });
  return {
    ...job,
    putRating: (input: object) => job.driver.put(`/requests/${job.request.id}/rating`, input),
  };
}

async function createRatedProfessional(starValues: number[]) {
  const professional = await createTestProfessional();
  for (const stars of starValues) {
    const { putRating } = await createCompletedJob(professional);
    await putRating({ stars, comment: "Chegou rápido" });
    await server.advanceClock(SECOND_MS);
  }
  return professional;
}

async function getRatings(professional: TestProfessional, query?: object) {
  return (await professional.get(`/professionals/${professional.id}/ratings`, query)).body;
}

describe("PUT /requests/{id}/rating", () => {
  it("updates the average shown on the professional's next offer", async () => {
    const professional = await createRatedProfessional([5, 4]);

    const { driver, request } = await createRequestWithOffer({ professional });

    expect(await listOffers(driver, request.id)).toMatchObject([
      { professional: { ratingAverage: 4.5, ratingCount: 2 } },
    ]);
  });

  it("replaces the rating when it is edited", async () => {
    const { professional, putRating } = await createCompletedJob();
    await putRating({ stars: 2 });

    await putRating({ stars: 4 });

    expect(await getRatings(professional)).toMatchObject({ ratingAverage: 4, ratingCount: 1 });
  });

  it("counts the 24 hours from the first save", async () => {
    const { putRating } = await createCompletedJob();
    await putRating({ stars: 2 });
    await server.advanceClock(23 * HOUR_MS);
    await putRating({ stars: 3 }).expect(200);
    await server.advanceClock(HOUR_MS);

    expect((await putRating({ stars: 4 })).body.code).toBe("rating_edit_expired");
  });

  it("counts both of two simultaneous ratings", async () => {
    const first = await createCompletedJob();
    const second = await createCompletedJob(first.professional);

    await Promise.all([first.putRating({ stars: 1 }), second.putRating({ stars: 5 })]);

    expect(await getRatings(first.professional)).toMatchObject({
      ratingAverage: 3,
      ratingCount: 2,
    });
  });

  it("is refused before completion", async () => {
    const { driver, request } = await createTestJob({ status: "in_service" });

    const response = await driver.put(`/requests/${request.id}/rating`, { stars: 5 });

    expect(response.body.code).toBe("rating_not_allowed");
  });

  it.each([
    [{ stars: 0 }, { stars: "too_small" }],
    [{ stars: 6 }, { stars: "too_large" }],
    [{ stars: 4.5 }, { stars: "invalid" }],
    [{ stars: 4, comment: "x".repeat(501) }, { comment: "too_long" }],
  ])("rejects input %# and names the invalid field", async (input, expectedFields) => {
    const { putRating } = await createCompletedJob();

    expect((await putRating(input)).body.fields).toEqual(expectedFields);
  });
});

describe("GET /professionals/{id}/ratings", () => {
  it("signs each rating for a driver with a first name only", async () => {
    const professional = await createRatedProfessional([5]);
    const driver = await createTestDriver();

    const response = await driver.get(`/professionals/${professional.id}/ratings`);

    expect(response.body.items).toEqual([
      {
        id: expect.any(String),
        createdAt: expect.any(String),
        stars: 5,
        comment: "Chegou rápido",
        authorFirstName: "Marina",
      },
    ]);
  });

  it("counts the ratings of each star value", async () => {
    const professional = await createRatedProfessional([5, 3, 5]);

    const { distribution } = await getRatings(professional);

    expect(distribution).toEqual(
      [2, 0, 1, 0, 0].map((count, index) => ({ stars: 5 - index, count })),
    );
  });

  it("pages from the newest to the oldest", async () => {
    const professional = await createRatedProfessional([1, 2, 3]);
    const { nextCursor } = await getRatings(professional, { limit: 2 });

    const page = await getRatings(professional, { limit: 2, cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ stars: 1 }], nextCursor: null });
  });

  it("returns 404 to another professional", async () => {
    const professional = await createTestProfessional();
    const otherProfessional = await createTestProfessional();

    const response = await otherProfessional.get(`/professionals/${professional.id}/ratings`);

    expect(response.status).toBe(404);
  });
});
