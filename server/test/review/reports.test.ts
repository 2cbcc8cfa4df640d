import { describe, expect, it } from "vitest";
import { SECOND_MS } from "../../src/core/clock";
import { createTestProfessional } from "../support/professionals";
import { createReportedJob, resolveReport } from "../support/reports";
import { createTestJob, createTestRequest } from "../support/requests";
import { server } from "../support/test-server";
import type { TestUser } from "../support/users";

async function getReportDetail({
  reviewer,
  report,
}: {
  reviewer: TestUser;
  report: { id: string };
}) {
  return (await reviewer.get(`/review/reports/${report.id}`).expect(200)).body;
}

async function createReportsInOrder() {
  const { report: older, reviewer } = await createReportedJob();
  await server.advanceClock(SECOND_MS);
  const { report: newer } = await createReportedJob();
  return { older, newer, reviewer };
}

describe("GET /review/reports", () => {
  it("starts with the oldest open report and counts all of them", async () => {
    const { older, reviewer } = await createReportsInOrder();

    const response = await reviewer.get("/review/reports", { limit: 1 });

    expect(response.body).toMatchObject({ items: [{ id: older.id }], openCount: 2 });
  });

  it("omits a resolved report from the open ones", async () => {
    const { older, newer, reviewer } = await createReportsInOrder();
    await resolveReport(reviewer, older.id);

    const response = await reviewer.get("/review/reports");

    expect(response.body.items).toMatchObject([{ id: newer.id }]);
  });

  it("lists resolved reports newest first", async () => {
    const { older, newer, reviewer } = await createReportsInOrder();
    await resolveReport(reviewer, older.id);
    await resolveReport(reviewer, newer.id);

    const response = await reviewer.get("/review/reports", { status: "resolved" });

    expect(response.body.items).toMatchObject([{ id: newer.id }, { id: older.id }]);
  });
});

describe("GET /review/reports/{id}", () => {
  it("shows the agreed price and the recorded payment method", async () => {
    const detail = await getReportDetail(await createReportedJob({ status: "completed" }));

    expect(detail).toMatchObject({ report: { priceCents: 23_000 }, paymentMethod: "cash" });
  });

  it("shows the timeline", async () => {
    const detail = await getReportDetail(await createReportedJob({ status: "en_route" }));

    expect(detail.timeline).toMatchObject([
      { status: "searching" },
      { status: "hired" },
      { status: "en_route" },
    ]);
  });

  it("shows the route driven", async () => {
    const job = await createReportedJob({ status: "en_route" });
    const positions = [
      { lat: -23.53, lng: -46.64 },
      { lat: -23.55, lng: -46.66 },
    ];
    for (const position of positions) {
      await server.advanceClock(10 * SECOND_MS);
      await job.professional.sendPing(position);
    }

    const detail = await getReportDetail(job);

    expect(detail.drivenRoute.slice(-positions.length)).toEqual(positions);
  });

  it("shows the earlier reports about a party", async () => {
    const { professional, report: earlierReport } = await createReportedJob({
      status: "completed",
    });

    const detail = await getReportDetail(await createReportedJob({ professional }));

    expect(detail.reportedUser).toMatchObject({
      receivedReportCount: 1,
      otherReports: [{ id: earlierReport.id }],
    });
  });

  it("shows the driver's earlier cancellations", async () => {
    const { driver, request } = await createTestRequest();
    await driver.post(`/requests/${request.id}/cancel`);

    const detail = await getReportDetail(await createReportedJob({ driver }));

    expect(detail.reporter).toMatchObject({
      cancellationCount: 1,
      cancellations: [{ requestId: request.id }],
    });
  });

  it("shows the professional's earlier cancellations", async () => {
    const professional = await createTestProfessional();
    const { request } = await createTestJob({ professional });
    await professional.post(`/jobs/${request.id}/cancel`);

    const detail = await getReportDetail(await createReportedJob({ professional }));

    expect(detail.reportedUser).toMatchObject({
      cancellationCount: 1,
      cancellations: [{ requestId: request.id }],
    });
  });

  it("keeps the professional and the price after the professional cancels", async () => {
    const job = await createReportedJob();
    await job.professional.post(`/jobs/${job.request.id}/cancel`);

    const detail = await getReportDetail(job);

    expect(detail).toMatchObject({
      job: { professional: null },
      report: { reportedUser: { id: job.professional.id }, priceCents: 23_000 },
    });
  });
});
