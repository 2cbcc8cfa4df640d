import { describe, expect, it } from "vitest";
import { deliverPushMessages, registerPushToken } from "../support/push-tokens";
import { createReportedJob, RESOLUTION, resolveReport } from "../support/reports";
import { getRequest } from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { createTestReviewer } from "../support/users";

describe("POST /review/reports/{id}/resolve", () => {
  it("shows the reporter the outcome and the note", async () => {
    const { reviewer, report, driver } = await createReportedJob();

    await resolveReport(reviewer, report.id, { outcome: "dismissed" });

    expect((await driver.get("/me/reports")).body.items).toMatchObject([
      { outcome: "dismissed", resolutionNote: RESOLUTION.note },
    ]);
  });

  it("records the action on the report", async () => {
    const { reviewer, report } = await createReportedJob();

    const response = await resolveReport(reviewer, report.id);

    expect(response.body.actions).toMatchObject([
      { kind: "report_resolved", reviewerName: reviewer.name },
    ]);
  });

  it("tells the reporter's open socket", async () => {
    const { reviewer, report, driver } = await createReportedJob();
    const socket = await connectSocket(driver.token);

    await resolveReport(reviewer, report.id);

    expect(await socket.waitForEvent("account:changed")).toEqual({ userId: driver.id });
  });

  it("sends the reporter a push that opens the request", async () => {
    const { reviewer, report, driver, request } = await createReportedJob();
    await deliverPushMessages();
    await registerPushToken(driver);

    await resolveReport(reviewer, report.id);

    expect(await deliverPushMessages()).toMatchObject([
      { data: { kind: "report_outcome", requestId: request.id } },
    ]);
  });

  it("closes the job with outcome job_closed", async () => {
    const { reviewer, report, driver, request } = await createReportedJob({ status: "in_service" });

    await resolveReport(reviewer, report.id, { outcome: "job_closed" });

    expect(await getRequest(driver, request.id)).toMatchObject({
      status: "cancelled",
      cancelledBy: "reviewer",
    });
  });

  it("leaves the report open when its job cannot be closed", async () => {
    const { reviewer, report, driver } = await createReportedJob({ status: "completed" });

    await resolveReport(reviewer, report.id, { outcome: "job_closed" }).expect(409);

    expect((await driver.get("/me/reports")).body.items).toMatchObject([{ outcome: null }]);
  });

  it("does not close the search that follows the reported professional's cancellation", async () => {
    const { reviewer, report, professional, request } = await createReportedJob();
    await professional.post(`/jobs/${request.id}/cancel`);

    const response = await resolveReport(reviewer, report.id, { outcome: "job_closed" });

    expect(response.body.code).toBe("job_not_active");
  });

  it("suspends the reported user with outcome user_suspended", async () => {
    const { reviewer, report, professional } = await createReportedJob();

    await resolveReport(reviewer, report.id, {
      outcome: "user_suspended",
      suspensionReason: "Cobrança indevida",
    });

    expect((await professional.get("/me")).body.suspensionReason).toBe("Cobrança indevida");
  });

  it("requires a reason for the suspended user", async () => {
    const { reviewer, report } = await createReportedJob();

    const response = await resolveReport(reviewer, report.id, { outcome: "user_suspended" });

    expect(response.body.fields).toEqual({ suspensionReason: "required" });
  });

  it("accepts one of two simultaneous resolutions and tells the other reviewer", async () => {
    const { reviewer, report } = await createReportedJob();
    const otherReviewer = await createTestReviewer();

    const responses = await Promise.all([
      resolveReport(reviewer, report.id),
      resolveReport(otherReviewer, report.id, { outcome: "dismissed" }),
    ]);

    expect(responses.filter((response) => !response.ok)).toMatchObject([
      { body: { code: "report_already_resolved" } },
    ]);
  });
});
