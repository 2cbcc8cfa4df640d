import { describe, expect, it } from "vitest";
import {
  createRequestWithTwoOffers,
  createTestJob,
  DROPOFF,
  PICKUP,
  postHire,
  TOW,
} from "../support/requests";
import { CAR } from "../support/vehicles";

describe("the views of a job", () => {
  it("give the hired professional the exact locations, plate and notes", async () => {
    const { professional, request } = await createTestJob();

    const response = await professional.get(`/jobs/${request.id}`);

    expect(response.body).toMatchObject({
      pickup: PICKUP,
      dropoff: DROPOFF,
      vehicle: CAR,
      notes: TOW.notes,
    });
  });

  it.each(["hired", "in_service"] as const)("show both phone numbers at %s", async (status) => {
    const { driver, professional, request } = await createTestJob({ status });

    const { body: job } = await professional.get(`/jobs/${request.id}`);

    expect([job.driver.phone, request.professional.phone]).toEqual([
      driver.phone,
      professional.phone,
    ]);
  });

  it("hide both phone numbers after completion", async () => {
    const { professional, request } = await createTestJob({ status: "completed" });

    const { body: job } = await professional.get(`/jobs/${request.id}`);

    expect([job.driver.phone, request.professional.phone]).toEqual([null, null]);
  });

  it("contain no CPF or CNPJ", async () => {
    const { driver, professional, request } = await createTestJob({
      professional: { taxId: "39053344705" },
    });

    const { body: job } = await professional.get(`/jobs/${request.id}`);

    expect(JSON.stringify([job, request])).not.toMatch(
      new RegExp(`${driver.cpf}|${professional.cpf}|39053344705`),
    );
  });

  it("start a professional's timeline at their own hire", async () => {
    const { driver, professional, request, offer, otherProfessional, otherOffer } =
      await createRequestWithTwoOffers();
    await postHire(driver, offer);
    await professional.post(`/jobs/${request.id}/cancel`);
    await postHire(driver, otherOffer);

    const response = await otherProfessional.get(`/jobs/${request.id}`);

    expect(response.body.timeline).toMatchObject([{ status: "hired" }]);
  });
});

describe.each([
  ["/me/active-request", "driver", "request"],
  ["/me/active-job", "professional", "job"],
] as const)("GET %s", (path, party, field) => {
  it("returns the active one", async () => {
    const job = await createTestJob({ status: "en_route" });

    const response = await job[party].get(path);

    expect(response.body[field].id).toBe(job.request.id);
  });

  it("returns null once it has ended", async () => {
    const job = await createTestJob({ status: "completed" });

    const response = await job[party].get(path);

    expect(response.body).toEqual({ [field]: null });
  });
});
