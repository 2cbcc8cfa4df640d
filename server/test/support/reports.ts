import { createTestJob } from "./requests";
import { createTestReviewer, type TestUser } from "./users";

export const REPORT = { category: "overcharge", description: "Cobrou R$ 50 a mais." };
export const RESOLUTION = { outcome: "resolved", note: "O valor será devolvido." };

export function postReport(reporter: TestUser, requestId: string, overrides: object = {}) {
  return reporter.post(`/requests/${requestId}/reports`, { ...REPORT, ...overrides });
}

export function resolveReport(reviewer: TestUser, reportId: string, overrides: object = {}) {
  return reviewer.post(`/review/reports/${reportId}/resolve`, { ...RESOLUTION, ...overrides });
}

/** A job with an open report by its driver, and a reviewer. */
export async function createReportedJob(jobOptions?: Parameters<typeof createTestJob>[0]) {
  const job = await createTestJob(jobOptions);
  const response = await postReport(job.driver, job.request.id).expect(201);
  return { ...job, report: response.body, reviewer: await createTestReviewer() };
}
