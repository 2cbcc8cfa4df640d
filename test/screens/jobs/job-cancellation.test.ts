import { screen } from "@testing-library/react-native";
import { MINUTE_MS } from "@/constants/time";
import type { Job } from "@/lib/api/generated";
import { JOB_POLL_INTERVAL_MS } from "@/lib/jobs/polling";
import { createCancelledJob, createJob, createJobStubs } from "@/test/fixtures/jobs";
import { createTimestamp } from "@/test/fixtures/time";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { createErrorReply, NETWORK_ERROR } from "@/test/support/fake-api";
import { advanceTime, settle } from "@/test/support/render-app";
import { pressAfterTapLock, renderJob } from "@/test/support/render-job";

const RELEASED_JOB_STUBS = {
  "GET /me/active-job": { job: null },
  "GET /jobs/{id}": createErrorReply("not_found"),
};

async function cancelOwnJob() {
  const { api } = await renderJob(createJob("en_route"));
  await press("Details and options");
  await press("Cancel job");
  api.stub({ "POST /jobs/{id}/cancel": null, ...RELEASED_JOB_STUBS });
  await press("Yes, cancel");
  await settle();
}

async function receiveCancellation(cancelledJob: Job) {
  const app = await renderJob(createJob("en_route"));
  app.device.feedback.length = 0;
  app.api.stub(createJobStubs(cancelledJob));
  await app.emit("job:cancelled", {
    requestId: cancelledJob.id,
    cancelledBy: cancelledJob.cancelledBy,
  });
  return app;
}

describe("cancellation by the professional", () => {
  it("returns to the Jobs tab", async () => {
    await cancelOwnJob();

    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });

  it("removes the job", async () => {
    await cancelOwnJob();

    expect(screen.queryByText("Rua Treze de Maio, 820")).not.toBeOnTheScreen();
  });

  it("needs a connection", async () => {
    const { setOnline } = await renderJob(createJob("en_route"));
    await press("Details and options");
    await press("Cancel job");
    await setOnline(false);

    await press("Yes, cancel");

    expect(
      await screen.findByText("You're offline. Check your signal and try again."),
    ).toBeOnTheScreen();
  });

  it("does not show the error of an abandoned attempt", async () => {
    await renderJob(createJob("en_route"), { api: { "POST /jobs/{id}/cancel": NETWORK_ERROR } });
    await press("Details and options");
    await press("Cancel job");
    await press("Yes, cancel");
    await screen.findByText(/Check your signal/);
    await press("Keep job");

    await press("Cancel job");
    await settle();

    expect(screen.queryByText(/Check your signal/)).not.toBeOnTheScreen();
  });

  it("is not offered after arriving", async () => {
    await renderJob(createJob("arrived"));

    await press("Details and options");
    await settle();

    expect(screen.queryByRole("button", { name: "Cancel job" })).not.toBeOnTheScreen();
  });

  it("is found by polling when its response was lost", async () => {
    const { api } = await renderJob(createJob("en_route"));
    api.stub(RELEASED_JOB_STUBS);

    await advanceTime(JOB_POLL_INTERVAL_MS);

    expect(await screen.findByText("No job in progress")).toBeOnTheScreen();
  });
});

describe("cancellation by someone else", () => {
  it("says that the driver cancelled", async () => {
    await receiveCancellation(createCancelledJob("driver"));

    expect(screen.getByText("The driver cancelled the job")).toBeOnTheScreen();
  });

  it("sounds the alert", async () => {
    const { device } = await receiveCancellation(createCancelledJob("driver"));

    expect(device.feedback).toEqual(["alert"]);
  });

  it("shows a reviewer's reason", async () => {
    await receiveCancellation(createCancelledJob("reviewer", "Road closed"));

    expect(screen.getByText("Reason: Road closed")).toBeOnTheScreen();
  });

  it("shows the reason of a suspension that ends the job", async () => {
    const { api, emit } = await renderJob(createJob("en_route"));
    api.stub({
      ...RELEASED_JOB_STUBS,
      "GET /me": { ...PROFESSIONAL, suspensionReason: "Overcharging" },
    });

    await emit("account:changed");

    expect(await screen.findByText("Reason: Overcharging")).toBeOnTheScreen();
  });

  it("is shown when it happened while the app was closed", async () => {
    const { api, restart } = await renderJob(createJob("en_route"));
    api.stub(createJobStubs(createCancelledJob("driver")));

    await restart();

    expect(await screen.findByText("The driver cancelled the job")).toBeOnTheScreen();
  });

  it("is not shown again once dismissed", async () => {
    const { restart } = await receiveCancellation(createCancelledJob("driver"));
    await pressAfterTapLock("Back to jobs");

    await restart();

    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });
});

describe("a stalled job", () => {
  it("cannot be closed before closableAt", async () => {
    await renderJob(createJob("arrived", { closableAt: createTimestamp(MINUTE_MS) }));

    expect(screen.queryByRole("button", { name: "Close stalled job" })).not.toBeOnTheScreen();
  });

  it("cannot be closed once the start of the service is queued", async () => {
    const { setOnline } = await renderJob(createJob("arrived", { closableAt: createTimestamp() }));
    await setOnline(false);

    await pressAfterTapLock("Started");

    expect(screen.queryByRole("button", { name: "Close stalled job" })).not.toBeOnTheScreen();
  });

  it("is closed with a reason", async () => {
    await renderJob(createJob("arrived", { closableAt: createTimestamp() }), {
      api: { "POST /jobs/{id}/close": createCancelledJob("professional", "Nobody here") },
    });
    await press("Close stalled job");
    await pasteText("Reason", "Nobody here");

    await press("Close now");

    expect(await screen.findByText("You closed the job")).toBeOnTheScreen();
  });
});

describe("a problem during the job", () => {
  it("can be reported", async () => {
    await renderJob(createJob("arrived"));
    await press("Details and options");

    await press("Report a problem");

    expect(await screen.findByRole("heading", { name: "Report a problem" })).toBeOnTheScreen();
  });
});
