import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/core/clock";
import { createTestJob } from "../support/requests";
import { server } from "../support/test-server";

const REASON = "Ninguém apareceu";

function postClose(
  job: Awaited<ReturnType<typeof createTestJob>>,
  party: "driver" | "professional",
) {
  const resource = party === "driver" ? "requests" : "jobs";
  return job[party].post(`/${resource}/${job.request.id}/close`, { reason: REASON });
}

describe("closing a stalled job", () => {
  it.each([
    ["driver", 30, "arrived"],
    ["professional", 30, "arrived"],
    ["driver", 60, "in_service"],
  ] as const)("is open to the %s after %i minutes at %s", async (party, minutes, status) => {
    const job = await createTestJob({ status });
    await server.advanceClock(minutes * MINUTE_MS);

    expect((await postClose(job, party)).body).toMatchObject({
      status: "cancelled",
      cancelledBy: party,
    });
  });

  it.each([
    ["driver", 29, "arrived"],
    ["professional", 29, "arrived"],
    ["driver", 59, "in_service"],
    ["professional", 600, "in_service"],
    ["driver", 600, "en_route"],
    ["driver", 600, "completed"],
  ] as const)("is refused to the %s after %i minutes at %s", async (party, minutes, status) => {
    const job = await createTestJob({ status });
    await server.advanceClock(minutes * MINUTE_MS);

    expect((await postClose(job, party)).body.code).toBe("job_not_stalled");
  });

  it("counts the 60 minutes in service from the last ping", async () => {
    const job = await createTestJob({ status: "in_service" });
    await server.advanceClock(30 * MINUTE_MS);
    await job.professional.sendPing();
    await server.advanceClock(59 * MINUTE_MS);

    expect((await postClose(job, "driver")).body.code).toBe("job_not_stalled");
  });

  it("records the reason in the timeline", async () => {
    const job = await createTestJob({ status: "arrived" });
    await server.advanceClock(30 * MINUTE_MS);

    const response = await postClose(job, "driver");

    expect(response.body.timeline.at(-1)).toMatchObject({ status: "cancelled", reason: REASON });
  });

  it("is announced by closableAt", async () => {
    const { request } = await createTestJob({ status: "arrived" });

    expect(request.closableAt).toBe("2050-03-16T15:30:00.000Z");
  });
});
