import { describe, expect, it } from "vitest";
import { enqueueReviewMail } from "../../src/review/review-mail";
import { createPendingApplicant, rejectApplication } from "../support/applications";
import { createReportedJob } from "../support/reports";
import { server } from "../support/test-server";
import { createTestReviewer } from "../support/users";

async function listMailSubjects() {
  await server.advanceClock(0);
  return server.reviewMails.map((mail) => mail.subject);
}

describe("mail to the review team", () => {
  it("announces a new application", async () => {
    await createPendingApplicant();

    expect(await listMailSubjects()).toEqual(["Pisca: novo cadastro para analisar"]);
  });

  it("announces a resubmission", async () => {
    const applicant = await createPendingApplicant();
    await rejectApplication(await createTestReviewer(), applicant);

    await applicant.submitApplication();

    expect(await listMailSubjects()).toHaveLength(2);
  });

  it("does not announce the edit of a pending application", async () => {
    const applicant = await createPendingApplicant();

    await applicant.submitApplication({ truckPlate: "GUI2C40" }).expect(200);

    expect(await listMailSubjects()).toHaveLength(1);
  });

  it("announces a new report", async () => {
    await createReportedJob();

    expect(await listMailSubjects()).toEqual(["Pisca: novo relato de problema"]);
  });

  it("is not enqueued on a server without a mailer", async () => {
    await enqueueReviewMail({ ...server.context, reviewMailer: undefined }, "report");

    expect(await listMailSubjects()).toEqual([]);
  });
});
