import { screen } from "@testing-library/react-native";
import { UNSENT_NOTICE_DELAY_MS } from "@/components/jobs/unsent-changes-notice";
import { STATUS_RETRY_DELAY_MS } from "@/hooks/use-status-queue-sync";
import type { ErrorCode } from "@/lib/api/generated";
import { createCancelledJob, createJob, createJobStubs } from "@/test/fixtures/jobs";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { advanceTime, pressAndroidBack, settle } from "@/test/support/render-app";
import { completeJob, pressAfterTapLock, renderJob } from "@/test/support/render-job";
import { signIn } from "@/test/support/sign-in";

/** Leaves the app offline, with the change to en_route in the queue. */
async function renderQueuedChange() {
  const app = await renderJob(createJob("hired"));
  await app.setOnline(false);
  await pressAfterTapLock("En route");
  return app;
}

function createRejection(code: ErrorCode) {
  return async () => ({ error: { code, message: code } });
}

async function openSignOutDialog() {
  await pressAndroidBack();
  await press("Account", "tab");
  await press("Sign out");
}

describe("while offline", () => {
  it("shows a tap at once", async () => {
    await renderQueuedChange();

    expect(screen.getByLabelText("Step 2 of 5: En route")).toBeOnTheScreen();
  });

  it("counts the unsent updates", async () => {
    await renderQueuedChange();

    await advanceTime(UNSENT_NOTICE_DELAY_MS);

    expect(screen.getByText("1 update waiting to be sent")).toBeOnTheScreen();
  });

  it("still shows the tap after a restart", async () => {
    const { restart } = await renderQueuedChange();

    await restart();

    expect(screen.getByLabelText("Step 2 of 5: En route")).toBeOnTheScreen();
  });
});

describe("on reconnection", () => {
  it("replays each tap once and in order, also after a restart", async () => {
    const { listSentPayloads, restart, setOnline } = await renderQueuedChange();
    await pressAfterTapLock("Arrived", "Started");
    await completeJob("Debit card");
    await restart();

    await setOnline(true);
    await advanceTime(STATUS_RETRY_DELAY_MS);

    expect(listSentPayloads("job:status")).toMatchObject([
      { status: "en_route" },
      { status: "arrived" },
      { status: "in_service" },
      { status: "completed", paymentMethod: "debit" },
    ]);
  });

  it("holds a tap back until the previous one is acknowledged", async () => {
    const { listSentPayloads, realtime, setOnline } = await renderQueuedChange();
    await pressAfterTapLock("Arrived");
    realtime.acknowledge = () => new Promise(() => undefined);

    await setOnline(true);

    expect(listSentPayloads("job:status")).toMatchObject([{ status: "en_route" }]);
  });

  it("repeats the tap by HTTP when the acknowledgement is lost", async () => {
    const { api, realtime, setOnline } = await renderQueuedChange();
    api.stub({ "POST /jobs/{id}/status": createJob("en_route") });
    realtime.acknowledge = () => Promise.reject(new Error("Acknowledgement timeout"));

    await setOnline(true);

    expect(api.listCalls("POST /jobs/request-id/status")).toMatchObject([
      { body: { status: "en_route" } },
    ]);
  });

  it.each(["internal_error", "service_unavailable", "rate_limited"] as const)(
    "retries after %s",
    async (code) => {
      const { listSentPayloads, realtime, setOnline } = await renderQueuedChange();
      realtime.acknowledge = createRejection(code);
      await setOnline(true);

      await advanceTime(STATUS_RETRY_DELAY_MS);

      expect(listSentPayloads("job:status")).toHaveLength(2);
    },
  );

  it("returns to the server's stage when a tap is rejected", async () => {
    const { realtime, setOnline } = await renderQueuedChange();
    realtime.acknowledge = createRejection("invalid_transition");

    await setOnline(true);

    expect(screen.getByLabelText("Step 1 of 5: Hired")).toBeOnTheScreen();
  });
});

describe("when the driver cancelled meanwhile", () => {
  async function reconnectToCancelledJob() {
    const app = await renderQueuedChange();
    await pressAfterTapLock("Arrived");
    app.api.stub(createJobStubs(createCancelledJob("driver")));
    app.realtime.acknowledge = createRejection("job_not_active");
    await app.setOnline(true);
    return app;
  }

  it("shows the cancellation", async () => {
    await reconnectToCancelledJob();

    expect(screen.getByText("The driver cancelled the job")).toBeOnTheScreen();
  });

  it("says that the taps were not applied", async () => {
    await reconnectToCancelledJob();

    expect(
      screen.getByText("The job was cancelled before your updates arrived."),
    ).toBeOnTheScreen();
  });

  it("drops the remaining taps", async () => {
    const { listSentPayloads } = await reconnectToCancelledJob();

    await advanceTime(STATUS_RETRY_DELAY_MS);

    expect(listSentPayloads("job:status")).toHaveLength(1);
  });
});

describe("sign-out", () => {
  it("warns that taps are unsent", async () => {
    await renderQueuedChange();

    await openSignOutDialog();

    expect(screen.getByText(/Some job updates haven't been sent yet/)).toBeOnTheScreen();
  });

  it("clears the queue", async () => {
    const { api, listSentPayloads, setOnline } = await renderQueuedChange();
    await openSignOutDialog();
    await press("Yes, sign out");
    await settle();
    await setOnline(true);

    await signIn(api, PROFESSIONAL);

    expect(listSentPayloads("job:status")).toEqual([]);
  });
});

describe("an expired session", () => {
  it.each([
    ["sends the queue for the same user", PROFESSIONAL, 1],
    ["sends nothing for another user", { ...PROFESSIONAL, id: "other-id" }, 0],
  ])("%s", async (_, user, expectedCount) => {
    const { api, emit, listSentPayloads, setOnline } = await renderQueuedChange();
    await emit("unauthenticated");
    await setOnline(true);

    await signIn(api, user);

    expect(listSentPayloads("job:status")).toHaveLength(expectedCount);
  });
});
