import { screen } from "@testing-library/react-native";
import { PixQrCode } from "@/components/jobs/pix-qr-code";
import { REQUEST_ID } from "@/test/fixtures/activity";
import { createEarnings, EARNINGS } from "@/test/fixtures/earnings";
import {
  createJob,
  createOnlineStubs,
  INCOMING_TIRE_CHANGE,
  PIX_PAYLOAD,
} from "@/test/fixtures/jobs";
import { press } from "@/test/support/actions";
import { pressAndroidBack } from "@/test/support/render-app";
import { completeJob, pressAfterTapLock, renderJob } from "@/test/support/render-job";

const JOB = createJob("in_service");

async function renderPayment(job = JOB) {
  const app = await renderJob(job);
  await pressAfterTapLock("Completed");
  return app;
}

describe("payment", () => {
  it("cannot be confirmed without a method", async () => {
    await renderPayment();

    expect(screen.getByRole("button", { name: "Confirm payment received" })).toBeDisabled();
  });

  it("lists only the methods of the hired offer", async () => {
    await renderPayment({ ...JOB, paymentMethods: ["cash"], pixPayload: null });

    expect(screen.getByRole("radio")).toHaveAccessibleName("Cash");
  });

  it.each([
    ["Cash", "cash"],
    ["Debit card", "debit"],
    ["Credit card", "credit"],
    ["Pix", "pix"],
  ])("by %s is sent with the completion", async (label, paymentMethod) => {
    const { listSentPayloads } = await renderJob(JOB);

    await completeJob(label);

    expect(listSentPayloads("job:status")).toEqual([
      { requestId: REQUEST_ID, status: "completed", paymentMethod },
    ]);
  });

  it("returns to the job on Android Back", async () => {
    await renderPayment();

    await pressAndroidBack();

    expect(screen.getByRole("button", { name: "Navigate" })).toBeOnTheScreen();
  });
});

describe("Pix", () => {
  it("shows the job's BR Code as a QR code", async () => {
    await renderPayment();

    await press("Pix", "radio");

    expect(screen.UNSAFE_getByType(PixQrCode).props.payload).toBe(PIX_PAYLOAD);
  });

  it("completes nothing until the receipt is confirmed", async () => {
    const { listSentPayloads } = await renderPayment();

    await press("Pix", "radio");

    expect(listSentPayloads("job:status")).toEqual([]);
  });

  it("shows the code again after a restart with no signal", async () => {
    const { restart, setOnline } = await renderPayment();
    await press("Pix", "radio");
    await setOnline(false);

    await restart();

    expect(screen.getByLabelText("Pix QR code")).toBeOnTheScreen();
  });

  it("can be changed to another method", async () => {
    await renderPayment();
    await press("Pix", "radio");

    await press("Change payment method");

    expect(screen.getByRole("radio", { name: "Cash" })).toBeOnTheScreen();
  });
});

describe("completion", () => {
  it("is confirmed on screen", async () => {
    await renderJob(JOB);

    await completeJob("Cash");

    expect(screen.getByRole("heading", { name: "Job completed" })).toBeOnTheScreen();
  });

  it("updates the earnings on the Jobs tab", async () => {
    const { api } = await renderJob(JOB, { api: { "GET /me/earnings": createEarnings([]) } });
    api.stub({ "GET /me/earnings": EARNINGS });
    await completeJob("Cash");

    await pressAfterTapLock("Back to jobs");

    expect(screen.getByText("R$860")).toBeOnTheScreen();
  });

  it("is not shown again after the next request is declined", async () => {
    const { emit } = await renderJob(JOB, { api: createOnlineStubs() });
    await completeJob("Cash");
    await emit("request:incoming", INCOMING_TIRE_CHANGE);

    await pressAfterTapLock("Decline");

    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });

  it("is not entered again by Android Back", async () => {
    await renderJob(JOB);
    await completeJob("Cash");

    await pressAfterTapLock("Back to jobs");

    expect(await pressAndroidBack()).toBe(false);
  });
});
