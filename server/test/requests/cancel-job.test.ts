import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS, SECOND_MS } from "../../src/core/clock";
import { priceRules } from "../../src/professionals/tables";
import { moveNorthByRoad, SAO_PAULO } from "../support/locations";
import { createTestProfessional } from "../support/professionals";
import {
  createRequestWithTwoOffers,
  createTestJob,
  getRequest,
  listIncomingRequests,
  listOffers,
  postHire,
} from "../support/requests";
import { server } from "../support/test-server";

function postCancelJob({ professional, request }: Awaited<ReturnType<typeof createTestJob>>) {
  return professional.post(`/jobs/${request.id}/cancel`);
}

async function createJobWithClosedOffer() {
  const job = await createRequestWithTwoOffers();
  await postHire(job.driver, job.offer).expect(200);
  return job;
}

describe("POST /jobs/{id}/cancel", () => {
  it.each(["hired", "en_route"] as const)(
    "returns the request from %s to searching",
    async (status) => {
      const job = await createTestJob({ status });

      await postCancelJob(job);

      expect(await getRequest(job.driver, job.request.id)).toMatchObject({
        status: "searching",
        professional: null,
        priceCents: null,
        tracking: null,
      });
    },
  );

  it.each([
    [179, "searching"],
    [180, "expired"],
  ])("%i s into the restarted search the request is %s", async (seconds, expectedStatus) => {
    const job = await createTestJob();
    await server.advanceClock(MINUTE_MS);
    await postCancelJob(job);

    await server.advanceClock(seconds * SECOND_MS);

    expect((await getRequest(job.driver, job.request.id)).status).toBe(expectedStatus);
  });

  it("does not match that professional again", async () => {
    const job = await createTestJob();

    await postCancelJob(job);

    await server.advanceClock(15 * SECOND_MS);
    expect(await listIncomingRequests(job.professional)).toEqual([]);
  });

  it("ends that professional's access to the job", async () => {
    const job = await createTestJob();

    await postCancelJob(job);

    expect((await job.professional.get(`/jobs/${job.request.id}`)).status).toBe(404);
  });

  it("notifies professionals who were not asked before", async () => {
    const job = await createTestJob();
    const professional = await createTestProfessional();

    await postCancelJob(job);

    expect(await listIncomingRequests(professional)).toHaveLength(1);
  });

  it("is refused from arrived on", async () => {
    const job = await createTestJob({ status: "arrived" });

    expect((await postCancelJob(job)).body.code).toBe("cancellation_not_allowed");
  });

  it("does not disturb the next hire when repeated", async () => {
    const job = await createJobWithClosedOffer();
    await postCancelJob(job);
    await postHire(job.driver, job.otherOffer);

    await postCancelJob(job).expect(204);

    expect((await getRequest(job.driver, job.request.id)).hiredOfferId).toBe(job.otherOffer.id);
  });
});

describe("the other offers after a professional cancels", () => {
  it("reopen at their original price", async () => {
    const job = await createJobWithClosedOffer();
    await server.context.database.update(priceRules).set({ baseFeeCents: 99_900 });

    await postCancelJob(job);

    expect(await listIncomingRequests(job.otherProfessional)).toMatchObject([
      { priceCents: 23_000, offer: job.otherOffer },
    ]);
  });

  it("list the payment methods that the professional accepts now", async () => {
    const job = await createJobWithClosedOffer();
    await job.otherProfessional.put("/me/professional/settings", {
      acceptsCard: false,
      pixKey: "pix@reboque.example",
    });

    await postCancelJob(job);

    expect(await listOffers(job.driver, job.request.id)).toMatchObject([
      { acceptsCard: false, acceptsPix: true },
    ]);
  });

  it("show the ETA from the professional's new position", async () => {
    const job = await createJobWithClosedOffer();
    await job.otherProfessional.sendPing(moveNorthByRoad(SAO_PAULO, 20));

    await postCancelJob(job);

    expect(await listOffers(job.driver, job.request.id)).toMatchObject([{ etaMin: 30 }]);
  });

  it.each<
    [string, (job: Awaited<ReturnType<typeof createJobWithClosedOffer>>) => Promise<unknown>]
  >([
    ["is offline", (job) => job.otherProfessional.put("/me/presence", { isOnline: false })],
    ["has another job", (job) => createTestJob({ professional: job.otherProfessional })],
    ["stopped pinging", () => server.advanceClock(61 * SECOND_MS)],
    [
      "withdrew",
      (job) => job.otherProfessional.post(`/incoming-requests/${job.request.id}/decline`),
    ],
  ])("stay closed when their professional %s", async (_, changeState) => {
    const job = await createJobWithClosedOffer();
    await changeState(job);

    await postCancelJob(job);

    expect(await listOffers(job.driver, job.request.id)).toEqual([]);
  });

  it("stay closed when their professional withdraws during routing", async () => {
    const job = await createJobWithClosedOffer();
    vi.spyOn(server.routeCalculator, "calculateApproachDistancesKm").mockImplementation(
      async () => {
        await job.otherProfessional.post(`/incoming-requests/${job.request.id}/decline`);
        return [5];
      },
    );

    await postCancelJob(job).expect(204);

    expect(await listOffers(job.driver, job.request.id)).toEqual([]);
  });
});
