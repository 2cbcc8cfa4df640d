import { describe, expect, it } from "vitest";
import { createTestJob, createTestRequest } from "../support/requests";
import { createTestReviewer, type TestUser } from "../support/users";

const PARTIES = ["driver", "professional"] as const;
const REASON = "O guincho quebrou no caminho.";

async function getUserDetail(user: TestUser) {
  const reviewer = await createTestReviewer();
  return (await reviewer.get(`/review/users/${user.id}`).expect(200)).body;
}

async function closeJob(requestId: string) {
  const reviewer = await createTestReviewer();
  return reviewer.post(`/review/requests/${requestId}/close`, { reason: REASON });
}

describe("GET /review/users/{id}", () => {
  it.each(PARTIES)("separates the %s's active job from past ones", async (party) => {
    const {
      driver,
      professional,
      request: pastRequest,
    } = await createTestJob({ status: "completed" });
    const job = await createTestJob({ driver, professional });

    const detail = await getUserDetail(job[party]);

    expect(detail).toMatchObject({
      activeJob: { id: job.request.id },
      pastJobs: [{ id: pastRequest.id }],
    });
  });

  it("shows a search as an active job without a professional", async () => {
    const { driver } = await createTestRequest();

    const detail = await getUserDetail(driver);

    expect(detail.activeJob).toMatchObject({ status: "searching", professional: null });
  });
});

describe("POST /review/requests/{id}/close", () => {
  it("cancels a job in service without a waiting period", async () => {
    const { request } = await createTestJob({ status: "in_service" });

    const response = await closeJob(request.id);

    expect(response.body).toMatchObject({ status: "cancelled", cancelledBy: "reviewer" });
  });

  it.each(PARTIES)("records the action on the %s", async (party) => {
    const job = await createTestJob();

    await closeJob(job.request.id);

    expect((await getUserDetail(job[party])).actions).toMatchObject([
      { kind: "job_closed", reason: REASON },
    ]);
  });

  it("refuses a completed job", async () => {
    const { request } = await createTestJob({ status: "completed" });

    const response = await closeJob(request.id);

    expect(response.body.code).toBe("job_not_active");
  });
});
