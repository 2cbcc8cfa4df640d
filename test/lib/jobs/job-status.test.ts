import { applyStatusChange } from "@/lib/jobs/job-status";
import { REQUEST_ID } from "@/test/fixtures/activity";
import { createCancelledJob, createJob } from "@/test/fixtures/jobs";

const COMPLETION = { requestId: REQUEST_ID, status: "completed", paymentMethod: "pix" } as const;

describe("applyStatusChange", () => {
  it("records the fixed price as the payment", () => {
    const job = applyStatusChange(createJob("in_service"), COMPLETION);

    expect(job.payment).toEqual({ method: "pix", amountCents: 23_000 });
  });

  it("removes the driver's phone number on completion", () => {
    const job = applyStatusChange(createJob("in_service"), COMPLETION);

    expect(job.driver.phone).toBeNull();
  });

  it("leaves a cancelled job cancelled", () => {
    const job = applyStatusChange(createCancelledJob("driver"), COMPLETION);

    expect(job.status).toBe("cancelled");
  });

  it("ignores a stage that the job has passed", () => {
    const job = applyStatusChange(createJob("arrived"), {
      requestId: REQUEST_ID,
      status: "en_route",
    });

    expect(job.status).toBe("arrived");
  });

  it("ignores a change of another job", () => {
    const job = applyStatusChange(createJob("hired", { id: "other-id" }), COMPLETION);

    expect(job.status).toBe("hired");
  });
});
