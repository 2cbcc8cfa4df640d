import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import {
  approveApplication,
  createPendingApplicant,
  getOwnProfile,
  rejectApplication,
} from "../support/applications";
import { deliverPushMessages, registerPushToken } from "../support/push-tokens";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";
import { createTestReviewer } from "../support/users";

async function createReview() {
  return { reviewer: await createTestReviewer(), applicant: await createPendingApplicant() };
}

describe("a decision on an application", () => {
  it("approves the profile", async () => {
    const { reviewer, applicant } = await createReview();

    await approveApplication(reviewer, applicant);

    expect(await getOwnProfile(applicant)).toMatchObject({
      status: "approved",
      rejectReason: null,
    });
  });

  it("shows a rejected applicant the reason", async () => {
    const { reviewer, applicant } = await createReview();

    await rejectApplication(reviewer, applicant, "CRLV vencido");

    expect(await getOwnProfile(applicant)).toMatchObject({
      status: "rejected",
      rejectReason: "CRLV vencido",
    });
  });

  it("requires a reason to reject", async () => {
    const { reviewer, applicant } = await createReview();

    const response = await rejectApplication(reviewer, applicant, " ");

    expect(response.body.fields).toEqual({ reason: "required" });
  });

  it("accepts one of two simultaneous decisions and tells the other reviewer", async () => {
    const { reviewer, applicant } = await createReview();
    const otherReviewer = await createTestReviewer();

    const responses = await Promise.all([
      approveApplication(reviewer, applicant),
      rejectApplication(otherReviewer, applicant),
    ]);

    expect(responses.filter((response) => !response.ok)).toMatchObject([
      { body: { code: "application_already_decided" } },
    ]);
  });

  it.each([{ truckPlate: "GUI2C40" }, { classes: ["truck"] }])(
    "refuses a version from before the edit %j",
    async (changes) => {
      const { reviewer, applicant } = await createReview();
      await applicant.submitApplication(changes).expect(200);

      const response = await approveApplication(reviewer, applicant, 1);

      expect(response.body.code).toBe("application_changed");
    },
  );

  it("lists the decisions on the application, newest first", async () => {
    const { reviewer, applicant } = await createReview();
    await rejectApplication(reviewer, applicant, "CRLV vencido");
    await applicant.submitApplication();

    const response = await approveApplication(reviewer, applicant, 2);

    expect(response.body.actions).toMatchObject([
      { kind: "application_approved", reviewerName: reviewer.name, reason: null },
      { kind: "application_rejected", reviewerName: reviewer.name, reason: "CRLV vencido" },
    ]);
  });

  it("tells the applicant's open socket", async () => {
    const { reviewer, applicant } = await createReview();
    const socket = await connectSocket(applicant.token);

    await approveApplication(reviewer, applicant);

    expect(await socket.waitForEvent("account:changed")).toEqual({ userId: applicant.id });
  });

  it("sends the applicant a push", async () => {
    const { reviewer, applicant } = await createReview();
    await registerPushToken(applicant);

    await approveApplication(reviewer, applicant);

    expect(await deliverPushMessages()).toMatchObject([
      { title: "Cadastro aprovado", data: { kind: "review_decision" } },
    ]);
  });

  it("stands when the push fails", async () => {
    const { reviewer, applicant } = await createReview();
    await registerPushToken(applicant);
    vi.spyOn(server.pushSender, "send").mockRejectedValue(new Error("Gateway unavailable"));

    await approveApplication(reviewer, applicant).expect(200);
    await deliverPushMessages();

    expect((await getOwnProfile(applicant)).status).toBe("approved");
  });

  it("returns 404 for an unknown applicant", async () => {
    const { reviewer, applicant } = await createReview();

    const response = await approveApplication(reviewer, { ...applicant, id: randomUUID() });

    expect(response.status).toBe(404);
  });
});
